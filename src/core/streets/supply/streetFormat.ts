import type {LatLon} from '@/models/Geo';
import type {
  CrossingFeature,
  Landmark,
  StreetData,
  StreetSegment,
} from '@/models/StreetData';
import {groupBy} from '@/utils/list';

const FORMAT = 1;
// OpenStreetMap's own precision, so nothing is lost.
const UNITS_PER_DEGREE = 1e7;

/** Latitude and longitude in turn, each as a whole step from the point before. */
type Steps = number[];

type SegmentRow = [
  id: string,
  osmWayId: number,
  name: string,
  ref: string,
  kind: string,
  level: StreetSegment['level'],
  shape: StreetSegment['shape'],
  points: Steps,
  holes: Steps[] | null,
];
type AddressRow = [
  street: string,
  isEstimate: boolean,
  numbers: string[],
  points: Steps,
];
type LandmarkRow = [
  id: string,
  kind: Landmark['kind'],
  type: string,
  name: string,
  features: CrossingFeature[],
  lat: number,
  lon: number,
];

interface StoredStreets {
  format: number;
  areaId: string;
  segments: SegmentRow[];
  addresses: AddressRow[];
  landmarks: LandmarkRow[];
}

export function writeStreetFile(areaId: string, data: StreetData): string {
  const addressGroups = groupBy(
    data.addresses,
    ({street, isEstimate}) => `${isEstimate} ${street}`,
  );
  const file: StoredStreets = {
    format: FORMAT,
    areaId,
    segments: data.segments.map(
      ({id, osmWayId, name, ref, kind, level, shape, points, holes}) => [
        id,
        osmWayId,
        name,
        ref,
        kind,
        level,
        shape,
        toSteps(points),
        holes?.map(toSteps) ?? null,
      ],
    ),
    addresses: [...addressGroups.values()].map(group => [
      group[0].street,
      group[0].isEstimate,
      group.map(address => address.number),
      toSteps(group),
    ]),
    landmarks: data.landmarks.map(
      ({id, kind, type, name, features, lat, lon}) => [
        id,
        kind,
        type,
        name,
        features,
        lat,
        lon,
      ],
    ),
  };
  return JSON.stringify(file);
}

/** Throws unless the text is a whole street file. */
export function readStreetFile(text: string): StreetData {
  const file: StoredStreets = JSON.parse(text);
  if (file.format !== FORMAT) {
    throw new Error(`Unknown street file format: ${file.format}`);
  }
  return {
    segments: file.segments.map(
      ([id, osmWayId, name, ref, kind, level, shape, points, holes]) => ({
        id,
        osmWayId,
        name,
        ref,
        kind,
        level,
        shape,
        points: fromSteps(points),
        holes: holes?.map(fromSteps),
      }),
    ),
    addresses: file.addresses.flatMap(([street, isEstimate, numbers, points]) =>
      fromSteps(points).map(({lat, lon}, index) => ({
        lat,
        lon,
        street,
        number: numbers[index],
        isEstimate,
      })),
    ),
    landmarks: file.landmarks.map(
      ([id, kind, type, name, features, lat, lon]) => ({
        id,
        kind,
        type,
        name,
        lat,
        lon,
        features,
      }),
    ),
  };
}

function toSteps(points: LatLon[]): Steps {
  const steps: Steps = [];
  let lastLat = 0;
  let lastLon = 0;
  for (const point of points) {
    const lat = Math.round(point.lat * UNITS_PER_DEGREE);
    const lon = Math.round(point.lon * UNITS_PER_DEGREE);
    steps.push(lat - lastLat, lon - lastLon);
    lastLat = lat;
    lastLon = lon;
  }
  return steps;
}

function fromSteps(steps: Steps): LatLon[] {
  const points: LatLon[] = [];
  let lat = 0;
  let lon = 0;
  for (let i = 0; i < steps.length; i += 2) {
    lat += steps[i];
    lon += steps[i + 1];
    points.push({lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE});
  }
  return points;
}
