/** Jest cannot import an SVG file. Icons are decoration, so tests draw none. */
export default function BlankIcon(): null {
  return null;
}
