import type {LatLon} from './Geo';

export interface StreetSegment {
  /** Unique, unlike `osmWayId`: one square can have several outlines. */
  id: string;
  osmWayId: number;
  /** Empty when the way has none. */
  name: string;
  /** A road number such as "A82", or empty. */
  ref: string;
  /** OpenStreetMap's `highway` value, or `sidewalk`, `crossing` or `driveway`. */
  kind: string;
  /** `tunnel` also stands for a way indoors, which is as far from the street. */
  level: 'ground' | 'bridge' | 'tunnel';
  shape: 'line' | 'roundabout' | 'area';
  points: LatLon[];
  /** Buildings and gardens that an area goes around. */
  holes?: LatLon[][];
}

export interface HouseNumber {
  number: string;
  /** Worked out from the numbers at the ends of the block. */
  isEstimate: boolean;
}

export interface Address extends LatLon, HouseNumber {
  street: string;
}

export type CrossingFeature = 'zebra' | 'lights' | 'sound' | 'tactile';

export interface Landmark extends LatLon {
  id: string;
  kind: 'stop' | 'crossing' | 'lights' | 'shop';
  /** OpenStreetMap's value, such as `tram_stop` or `bakery`. */
  type: string;
  name: string;
  features: CrossingFeature[];
}

/** All that is known of one rectangle of the world. */
export interface StreetData {
  segments: StreetSegment[];
  addresses: Address[];
  landmarks: Landmark[];
}
