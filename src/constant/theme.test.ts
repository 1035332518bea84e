import {THEMES} from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const pairs = (inks, grounds) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));
const GROUNDS = ['page', 'surface', 'tint'];

describe.each(Object.values(THEMES))('the $scheme theme', ({colour}) => {
  it.each([
    ...pairs(['text', 'textMuted', 'accent', 'danger'], GROUNDS),
    ...pairs(['onFill'], ['accent', 'accentPressed', 'danger']),
    ['text', 'notice'],
    ['page', 'street'],
  ])('gives %s text on %s a contrast of 7', (ink, ground) => {
    expect(contrast(colour[ink], colour[ground])).toBeGreaterThanOrEqual(7);
  });

  it.each([
    ...pairs(['border', 'street', 'touchedStreet', 'accent'], GROUNDS),
    ['border', 'notice'],
  ])('gives %s lines on %s a contrast of 3', (ink, ground) => {
    expect(contrast(colour[ink], colour[ground])).toBeGreaterThanOrEqual(3);
  });
});
