import type {FavouriteDraft} from '@/models/Favourite';

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};
// Under a millimetre. A fixed count also avoids "1e-7", which GPX does not allow.
const DECIMALS = 9;

export function writeGpx(favourites: FavouriteDraft[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Hereabouts" xmlns="http://www.topografix.com/GPX/1/1" xmlns:hereabouts="urn:hereabouts:gpx:1">',
    ...favourites.flatMap(waypointLines),
    '</gpx>',
    '',
  ].join('\n');
}

function waypointLines({
  lat,
  lon,
  name,
  address,
  alertDistanceM,
  alertEnabled,
}: FavouriteDraft): string[] {
  // GPX writes the 180th meridian as -180.
  const lonText = lon.toFixed(DECIMALS).replace(/^180/, '-180');
  return [
    `  <wpt lat="${lat.toFixed(DECIMALS)}" lon="${lonText}">`,
    `    <name>${escaped(name)}</name>`,
    ...(address ? [`    <desc>${escaped(address)}</desc>`] : []),
    `    <extensions><hereabouts:alert metres="${alertDistanceM}" on="${alertEnabled}"/></extensions>`,
    '  </wpt>',
  ];
}

function escaped(text: string): string {
  return text.replace(/[&<>]/g, character => ESCAPES[character]);
}
