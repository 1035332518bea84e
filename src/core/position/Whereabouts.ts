import type {Base} from '../Base';
import {Bearings} from './Bearings';
import {LocationGate} from './LocationGate';
import {Position} from './Position';

/** Where the user is, which way they face, and whether we may know. */
export interface Whereabouts {
  gate: LocationGate;
  position: Position;
  bearings: Bearings;
}

export function createWhereabouts(base: Base): Whereabouts {
  return {
    gate: new LocationGate(base),
    position: new Position(base),
    bearings: new Bearings(base),
  };
}
