import type {LatLon} from '@/models/Geo';
import type {StreetData} from '@/models/StreetData';
import type {Element, Tags} from '@/osm/overpass/Element';
import {readStreetReply} from '@/osm/overpass/readReply';
import {movedBy} from '@/utils/geo';

import {joinWays} from './joinWays';

const ORIGIN = {lat: 52.20225, lon: -1.2015};

/** Metres east and north of the origin. */
export type Point = [x: number, y: number];

export function at(x: number, y: number): LatLon {
  const {lat, lon} = movedBy(ORIGIN, {x, y});
  return {lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7))};
}

/** Draws a town in metres, and writes it out as Overpass would. Ways join where they share a point. */
export class TownPlan {
  readonly elements: Element[] = [];

  way(tags: Tags, ...points: Point[]): this {
    return this.add({
      type: 'way',
      tags,
      geometry: points.map(point => at(...point)),
    });
  }

  street(name: string, ...points: Point[]): this {
    return this.way({highway: 'residential', name}, ...points);
  }

  square(
    name: string,
    [west, south]: Point,
    [east, north]: Point,
    ...southEdge: Point[]
  ): this {
    const corners: Point[] = [
      [west, south],
      ...southEdge,
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ];
    return this.way({highway: 'pedestrian', area: 'yes', name}, ...corners);
  }

  node(tags: Tags, point: Point): this {
    return this.add({type: 'node', tags, ...at(...point)});
  }

  house(number: string | number, street: string, point: Point): this {
    return this.node(
      {'addr:housenumber': String(number), 'addr:street': street},
      point,
    );
  }

  /** Gives each street a point wherever another way or a node meets it, unless one is a bridge. */
  joinUp(): this {
    joinWays(this.elements);
    return this;
  }

  add(element: Omit<Element, 'id'> & {id?: number}): this {
    this.elements.push({id: this.elements.length + 1, ...element});
    return this;
  }

  reply(): string {
    return JSON.stringify({version: 0.6, elements: this.elements}, null, 1);
  }

  data(): StreetData {
    return readStreetReply(this.reply());
  }
}
