import {Buffer} from 'node:buffer';

import fc from 'fast-check';

import {UnreadableFile, readGpx} from './readGpx';

const BODY =
  '<gpx version="1.1">\n<wpt lat="50.5" lon="-1.25">\n<name>Café Noir</name><desc>4 Alder Road</desc></wpt>\n</gpx>';
const bytes = (text, encoding: BufferEncoding = 'utf8') =>
  new Uint8Array(Buffer.from(text, encoding));
const declared = encoding =>
  `<?xml version="1.0" encoding="${encoding}"?>\n${BODY}`;

it.each([
  ['as it should be', bytes(declared('UTF-8'))],
  ['with a byte order mark', bytes(`\ufeff${BODY}`)],
  ['in UTF-16', bytes(`\ufeff${declared('UTF-16')}`, 'utf16le')],
  ['in Latin-1', bytes(declared('ISO-8859-1'), 'latin1')],
  ['with Windows line ends', bytes(BODY.replaceAll('\n', '\r\n'))],
  ['with blank lines first', bytes(`\n\n${declared('UTF-8')}`)],
  ['with a namespace prefix', bytes(BODY.replace(/<(\/?)/g, '<$1g:'))],
  ['with a numeric reference', bytes(BODY.replace('é', '&#233;'))],
  ['with a separate accent', bytes(BODY.normalize('NFD'))],
  ['with CDATA', bytes(BODY.replace('Noir', '<![CDATA[Noir]]>'))],
  ['with a wrapped name', bytes(BODY.replace('Café ', '\n  Café\n\t'))],
  [
    'with an attribute on the name',
    bytes(BODY.replace('<name>', '<name xml:lang="fr">')),
  ],
  [
    'with an address extension',
    bytes(
      BODY.replace(
        /<desc>(.*)<\/desc>/,
        '<extensions><osmand:address>$1</osmand:address></extensions>',
      ),
    ),
  ],
])('reads a file %s', (_, file) => {
  expect(readGpx(file)).toEqual([
    {
      position: {lat: 50.5, lon: -1.25},
      name: 'Café Noir',
      address: '4 Alder Road',
      alert: null,
    },
  ]);
});

it.each([
  ['empty', bytes(' \n')],
  ['malformed', bytes(BODY.slice(0, -8))],
  ['doctype', bytes(`<!DOCTYPE gpx [<!ENTITY a "b">]>${BODY}`)],
  ['notGpx', bytes('name,lat,lon')],
  ['encoding', bytes(declared('UTF-8'), 'latin1')],
])('refuses a file as %s', (why, file) => {
  expect(() => readGpx(file)).toThrow(`File not readable: ${why}`);
});

it('gives places or a reason for any bytes', () => {
  const spliced = fc
    .tuple(
      fc.nat(BODY.length),
      fc.nat(12),
      fc.string({
        unit: fc.constantFrom(
          ...'<>/&#;"=![]-?: x0',
          '__proto__',
          '<wpt>',
          '<name>',
        ),
      }),
    )
    .map(([from, length, text]) =>
      bytes(BODY.slice(0, from) + text + BODY.slice(from + length)),
    );

  const outcomeOf = file => {
    try {
      return readGpx(file).every(
        ({name, address}) =>
          typeof name === 'string' && typeof address === 'string',
      );
    } catch (error) {
      return error instanceof UnreadableFile;
    }
  };

  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), spliced), file =>
      expect(outcomeOf(file)).toBe(true),
    ),
    {seed: 1, numRuns: 3000},
  );
});
