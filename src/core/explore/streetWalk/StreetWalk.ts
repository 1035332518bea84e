import {isWalkingStreetAtom} from '@/atoms/map';
import {t} from '@/i18n';
import {sentences} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import {isSamePoint} from '@/utils/geo';

import type {Base} from '../../Base';
import {legFrom} from '../../streets/junctions/Leg';
import type {StreetSupply} from '../../streets/supply/StreetSupply';
import type {MapCamera} from '../MapCamera';
import type {MapLoader} from '../MapLoader';
import {describeLeg} from './describeLeg';
import {type Standpoint, standpointAfter, standpointNear} from './Standpoint';

// A longer stretch with no junction is taken in several steps.
const LONGEST_STEP_M = 500;

/** Rehearses a trip from junction to junction, moving the map along. */
export class StreetWalk {
  private trail: Standpoint[] = [];

  constructor(
    private readonly base: Base,
    private readonly streets: StreetSupply,
    private readonly camera: MapCamera,
    private readonly loader: MapLoader,
  ) {}

  start(centre: LatLon): void {
    if (!this.isLoadedAt(centre)) {
      return;
    }
    const first = standpointNear(this.streets.graph, centre);
    if (first) {
      this.standAt([first], t('streetWalk.startingAt', {place: first.name}));
    } else {
      this.say(t('streetWalk.noStreet'));
    }
  }

  chooseNextWay(): void {
    const {here} = this;
    here.chosen = (here.chosen + 1) % here.ways.length;
    this.say(
      t('streetWalk.choice', {
        way: here.ways[here.chosen].words,
        position: here.chosen + 1,
        total: here.ways.length,
      }),
    );
  }

  advance(): void {
    const {link, from} = this.here.ways[this.here.chosen];
    if (!this.isLoadedAt(from)) {
      return;
    }
    const {graph, map} = this.streets;
    const leg = legFrom(graph, link, from, LONGEST_STEP_M);
    const isBack =
      typeof leg.end !== 'string' &&
      !leg.end.beganInside &&
      leg.end.junction.points.some(point => isSamePoint(point, from));
    const words = sentences(
      describeLeg(map, leg, this.base.settings.current.units),
      isBack && t('streetWalk.loop'),
    );
    this.standAt([...this.trail, standpointAfter(graph, leg)], words);
  }

  goBack(): void {
    const trail = this.trail.slice(0, -1);
    if (trail.length === 0) {
      this.say(t('streetWalk.atStart'));
    } else {
      this.standAt(
        trail,
        t('streetWalk.backAt', {place: trail[trail.length - 1].name}),
      );
    }
  }

  end(): void {
    this.reset();
    this.base.speech.answer('explore', t('streetWalk.ended'));
  }

  reset(): void {
    this.trail = [];
    this.base.store.set(isWalkingStreetAtom, false);
  }

  private get here(): Standpoint {
    return this.trail[this.trail.length - 1];
  }

  private isLoadedAt(point: LatLon): boolean {
    const isLoaded = this.streets.map.covers(point);
    if (!isLoaded) {
      this.loader.explainGap();
    }
    return isLoaded;
  }

  private standAt(trail: Standpoint[], words: string): void {
    this.trail = trail;
    const {point, ways, chosen} = this.here;
    this.base.store.set(isWalkingStreetAtom, true);
    this.say(sentences(words, t('streetWalk.next', {way: ways[chosen].words})));
    this.camera.moveTo(point);
  }

  /** The words also fill the map's caption, until a finger replaces them. */
  private say(text: string): void {
    this.base.speech.show('explore', text);
    this.base.speech.answer('streetWalk', text);
  }
}
