import type {LatLon} from '@/models/Geo';
import type {ReverseAddress} from '@/models/Lookup';
import {ANSWER_LIMIT_MS} from '@/ports/AddressService';
import {boxAround} from '@/utils/box';
import {SECOND_MS, within} from '@/utils/time';

import type {Base} from '../../Base';
import {currentOutage} from '../supply/callService';
import type {StreetSupply} from '../supply/StreetSupply';
import {type Geocoder, numberOn} from './Geocoder';
import type {Place} from './Place';
import {SURROUNDINGS_M, placeOnMap} from './placeOnMap';

// Street data gives the better answer, so it gets a start on the reverse lookup.
const STREETS_HEAD_START_MS = 2 * SECOND_MS;
// The street is worth more now than the street and its number later.
const NUMBER_WAIT_MS = 2 * SECOND_MS;

/** Finds out what is at a point within 8 s: from street data, else by reverse lookup. */
export class PlaceFinder {
  constructor(
    private readonly base: Base,
    private readonly streets: StreetSupply,
    private readonly geocoder: Geocoder,
  ) {}

  /** A `knownStreet` overrules whichever is nearest. */
  async find(point: LatLon, knownStreet?: string): Promise<Place> {
    const question = {};
    const loading = this.streets.load(
      question,
      boxAround(point, SURROUNDINGS_M),
    );
    const source = await this.firstSource(loading, point);
    const place =
      source === 'streets'
        ? await this.completed(this.onMap(point, knownStreet), point)
        : this.withoutStreets(source, knownStreet);
    this.streets.release(question);
    return place;
  }

  /** Whichever comes first: the streets that are loading, or a reverse lookup. Null if neither does. */
  async firstSource(
    loading: Promise<unknown>,
    point: LatLon,
  ): Promise<'streets' | ReverseAddress | null> {
    const {clock} = this.base;
    const deadline = clock.now() + ANSWER_LIMIT_MS;
    const streetsOrNull = (): 'streets' | null =>
      this.streets.map.covers(point) ? 'streets' : null;
    await within(clock, STREETS_HEAD_START_MS, loading);
    if (streetsOrNull()) {
      return 'streets';
    }
    const streets = loading.then(streetsOrNull);
    const address = this.geocoder.reverse(point).catch(() => null);
    const either = Promise.race([
      streets.then(async found => found ?? (await address)),
      address.then(async found => found ?? (await streets)),
    ]);
    return (await within(clock, deadline - clock.now(), either)) ?? null;
  }

  /** Near the edge of what is loaded, the nearest street may be one that we do not have. */
  private onMap(point: LatLon, knownStreet?: string): Place {
    const {map} = this.streets;
    const place = placeOnMap(map, point, knownStreet);
    const searchedM = place.kind === 'away' ? place.distanceM : SURROUNDINGS_M;
    const isDoubtful =
      (place.kind === 'away' || place.kind === 'nowhere') &&
      !map.coversAll(boxAround(point, searchedM));
    return isDoubtful ? this.withoutStreets(null) : place;
  }

  private withoutStreets(
    address: ReverseAddress | null,
    knownStreet?: string,
  ): Place {
    if (knownStreet) {
      return {
        kind: 'street',
        street: knownStreet,
        number: numberOn(knownStreet, address),
      };
    }
    return address
      ? {kind: 'rough', text: address.text}
      : {kind: 'unknown', outage: currentOutage(this.base)};
  }

  /** Asks the service for what the map lacks: a number, or any name at all. */
  private async completed(place: Place, point: LatLon): Promise<Place> {
    const lacksNumber = place.kind === 'street' && !place.number;
    if (!lacksNumber && place.kind !== 'nowhere' && place.kind !== 'unknown') {
      return place;
    }
    const address = await within(
      this.base.clock,
      NUMBER_WAIT_MS,
      this.geocoder.reverse(point),
    ).catch(() => null);
    if (place.kind === 'street') {
      return {...place, number: numberOn(place.street, address)};
    }
    return address ? {kind: 'rough', text: address.text} : place;
  }
}
