// XML cannot carry control characters, non-characters or half an emoji.
const UNWRITABLE =
  /[^\u0020-\u007e\u00a0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const WHITE_SPACE = /\s+/g;
const ACCENTS = /[\u0300-\u036f]/g;

// Unicode does not split these into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};
const UNSPLIT_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/** The one form in which a name or an address is stored, typed or imported. */
export function tidyText(text: string): string {
  return text
    .replace(UNWRITABLE, ' ')
    .replace(WHITE_SPACE, ' ')
    .trim()
    .normalize('NFC');
}

/** Drops case and accents, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(UNSPLIT_LETTERS, letter => PLAIN_LETTERS[letter]);
}

/** Pads each run of digits, so that "9" sorts before "12A" as plain text. */
export function sortKeyOf(text: string): string {
  return text.replace(/\d+/g, digits => digits.padStart(8, '0'));
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
