import {TextDecoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import {XMLParser, XMLValidator} from 'fast-xml-parser';

import {alertDistanceSchema, latSchema, lonSchema} from '@/models/Favourite';
import type {LatLon} from '@/models/Geo';

import {tidyText} from '../text';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export class UnreadableFile extends Error {
  constructor(
    readonly why:
      'tooLarge' | 'empty' | 'encoding' | 'malformed' | 'doctype' | 'notGpx',
  ) {
    super(`File not readable: ${why}`);
  }
}

export interface Waypoint {
  /** Null when the coordinates are missing or impossible. */
  position: LatLon | null;
  name: string;
  address: string;
  /** Only files from Hereabouts have this. */
  alert: {distanceM: number; isOn: boolean} | null;
}

/** The parser gives text for a plain element, an object for one with attributes or children, and a list for several. */
type XmlNode = string | XmlNode[] | {[name: string]: XmlNode | undefined};

const parser = new XMLParser({
  ignoreAttributes: false,
  // Otherwise the name "007" becomes the number 7.
  parseTagValue: false,
  // Otherwise the spaces on either side of a CDATA section are lost.
  trimValues: false,
  removeNSPrefix: true,
  // Numeric references such as &#233; are decoded only with this on.
  htmlEntities: true,
});

export function checkSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new UnreadableFile('tooLarge');
  }
}

/** Throws UnreadableFile, and nothing else. */
export function readGpx(bytes: Uint8Array): Waypoint[] {
  checkSize(bytes.length);
  const gpx = child(parsed(decoded(bytes).trim()), 'gpx');
  if (gpx === undefined) {
    throw new UnreadableFile('notGpx');
  }
  return children(gpx, 'wpt').map(toWaypoint);
}

function decoded(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getEncoding(bytes, {defaultEncoding: 'utf-8'}), {
      fatal: true,
    }).decode(bytes);
  } catch {
    throw new UnreadableFile('encoding');
  }
}

function parsed(text: string): XmlNode {
  if (!text) {
    throw new UnreadableFile('empty');
  }
  // A description may quote a web page, DOCTYPE and all. Only one before the root counts.
  const [beforeRoot] = text.split(/<(?:[\w.-]+:)?gpx[\s>/]/, 1);
  if (beforeRoot === text) {
    throw new UnreadableFile('notGpx');
  }
  if (beforeRoot.includes('<!DOCTYPE')) {
    throw new UnreadableFile('doctype');
  }
  try {
    // The parser alone would accept a file that is cut short.
    if (XMLValidator.validate(text) === true) {
      return parser.parse(text);
    }
  } catch {
    // The parser refuses a few things that the validator lets by, such as very deep nesting.
  }
  throw new UnreadableFile('malformed');
}

function toWaypoint(wpt: XmlNode): Waypoint {
  const extensions = child(wpt, 'extensions');
  const lat = latSchema.safeParse(numberIn(child(wpt, '@_lat'))).data;
  const lon = lonSchema.safeParse(numberIn(child(wpt, '@_lon'))).data;
  return {
    position: lat === undefined || lon === undefined ? null : {lat, lon},
    name: textIn(child(wpt, 'name')),
    address: textIn(child(wpt, 'desc')) || addressIn(extensions),
    alert: alertIn(child(extensions, 'alert')),
  };
}

/** OsmAnd writes one `address` element. Garmin writes the parts. */
function addressIn(extensions: XmlNode | undefined): string {
  const parts = child(child(extensions, 'WaypointExtension'), 'Address');
  return (
    textIn(child(extensions, 'address')) ||
    [...children(parts, 'StreetAddress'), child(parts, 'City')]
      .map(textIn)
      .filter(Boolean)
      .join(', ')
  );
}

function alertIn(alert: XmlNode | undefined): Waypoint['alert'] {
  const distanceM =
    alert &&
    alertDistanceSchema.safeParse(numberIn(child(alert, '@_metres'))).data;
  return distanceM ? {distanceM, isOn: child(alert, '@_on') === 'true'} : null;
}

function children(node: XmlNode | undefined, name: string): XmlNode[] {
  const found =
    typeof node === 'object' && !Array.isArray(node) ? node[name] : undefined;
  if (found === undefined) {
    return [];
  }
  return Array.isArray(found) ? found : [found];
}

function child(node: XmlNode | undefined, name: string): XmlNode | undefined {
  return children(node, name)[0];
}

function textIn(node: XmlNode | undefined): string {
  const text = typeof node === 'string' ? node : child(node, '#text');
  return typeof text === 'string' ? tidyText(text) : '';
}

/** Unlike `Number`, takes blank text for no number, not for 0. */
function numberIn(node: XmlNode | undefined): number {
  return typeof node === 'string' && node.trim() ? Number(node) : NaN;
}
