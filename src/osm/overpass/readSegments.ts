import type {LatLon} from '@/models/Geo';
import type {StreetSegment} from '@/models/StreetData';
import {isSamePoint} from '@/utils/geo';
import {isInsideRing} from '@/utils/line';

import {type Element, type Member, type Tags, idOf, isLine} from './Element';

const DRIVEWAYS = ['driveway', 'parking_aisle', 'drive-through'];
// These are roofed over, but a walker passes through them at street level.
const NOT_UNDERGROUND = ['no', 'building_passage', 'covered'];

export function readSegments(elements: Element[]): StreetSegment[] {
  const byId = new Map<string, StreetSegment>();
  elements.forEach(({type, id, tags, geometry, members}) => {
    if (!(geometry || members) || !tags?.highway) {
      return;
    }
    const key = idOf(type, id);
    if (isLine(geometry)) {
      byId.set(key, toSegment(key, id, tags, geometry));
    } else if (members) {
      squaresOf(key, id, tags, members).forEach(square =>
        byId.set(square.id, square),
      );
    }
  });
  return [...byId.values()];
}

function toSegment(
  id: string,
  osmWayId: number,
  tags: Tags,
  points: LatLon[],
): StreetSegment {
  return {
    id,
    osmWayId,
    name: tags.name ?? '',
    ref: tags.ref ?? '',
    kind: kindOf(tags),
    level: levelOf(tags),
    shape: shapeOf(tags, points),
    points,
  };
}

function kindOf({
  highway = '',
  footway,
  cycleway,
  path,
  service,
}: Tags): string {
  const use =
    footway ?? path ?? (highway === 'cycleway' ? cycleway : undefined);
  if (use === 'sidewalk' || use === 'crossing') {
    return ['footway', 'path', 'cycleway'].includes(highway) ? use : highway;
  }
  return service && DRIVEWAYS.includes(service) ? 'driveway' : highway;
}

function levelOf({
  tunnel,
  bridge,
  indoor,
  level,
  highway,
}: Tags): StreetSegment['level'] {
  if (bridge && bridge !== 'no') {
    return 'bridge';
  }
  const isOnAnotherFloor =
    level && level !== '0' && (highway === 'footway' || highway === 'steps');
  const isUnderground = tunnel && !NOT_UNDERGROUND.includes(tunnel);
  return isUnderground || isOnAnotherFloor || indoor === 'yes'
    ? 'tunnel'
    : 'ground';
}

function shapeOf(
  {area, junction}: Tags,
  points: LatLon[],
): StreetSegment['shape'] {
  if (area === 'yes' && isClosed(points)) {
    return 'area';
  }
  return junction === 'roundabout' || junction === 'circular'
    ? 'roundabout'
    : 'line';
}

function squaresOf(
  key: string,
  osmId: number,
  tags: Tags,
  members: Member[],
): StreetSegment[] {
  const inner = ringsOf(members.filter(({role}) => role === 'inner'));
  const outer = ringsOf(members.filter(({role}) => role !== 'inner'));
  return outer.map((ring, index) => ({
    ...toSegment(`${key}.${index}`, osmId, {...tags, area: 'yes'}, ring),
    holes: inner.filter(hole => isInsideRing(ring, hole[0])),
  }));
}

/** A relation lists its outline as pieces, in any order and either direction. */
function ringsOf(members: Member[]): LatLon[][] {
  const pieces = members.map(member => member.geometry).filter(isLine);
  const rings: LatLon[][] = [];
  while (pieces.length > 0) {
    const ring = [...pieces.splice(0, 1)[0]];
    while (!isClosed(ring)) {
      const end = ring[ring.length - 1];
      const index = pieces.findIndex(
        piece =>
          isSamePoint(piece[0], end) ||
          isSamePoint(piece[piece.length - 1], end),
      );
      if (index < 0) {
        break;
      }
      const [next] = pieces.splice(index, 1);
      ring.push(
        ...(isSamePoint(next[0], end) ? next : [...next].reverse()).slice(1),
      );
    }
    rings.push(ring);
  }
  return rings;
}

function isClosed(points: LatLon[]): boolean {
  return isSamePoint(points[0], points[points.length - 1]);
}
