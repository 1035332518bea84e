import {isWalkingStreetAtom} from '@/atoms/map';
import {t} from '@/i18n';
import {sentences} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import {ANSWER_LIMIT_MS} from '@/ports/AddressService';
import {boxOf, widened} from '@/utils/box';
import {within} from '@/utils/time';

import type {Base} from '../../Base';
import {explainingWait} from '../../speech/explainingWait';
import {type Leg, legFrom} from '../../streets/junctions/Leg';
import {outageWords} from '../../streets/supply/callService';
import type {StreetSupply} from '../../streets/supply/StreetSupply';
import type {MapCamera} from '../MapCamera';
import type {MapLoader} from '../MapLoader';
import {ROADSIDE_M, describeLeg} from './describeLeg';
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
    if (!this.streets.map.covers(centre)) {
      this.loader.explainGap();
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

  async advance(): Promise<void> {
    const {here} = this;
    const {link, from} = here.ways[here.chosen];
    const {graph, map} = this.streets;
    const leg = legFrom(graph, link, from, LONGEST_STEP_M);
    if (leg.points.every(point => map.covers(point))) {
      const words = describeLeg(map, leg, this.base.settings.current.units);
      this.standAt([...this.trail, standpointAfter(graph, leg)], words);
      return;
    }
    const isLoaded = await this.loadAlong(leg);
    if (this.here !== here || !this.camera.isOnScreen) {
      return;
    }
    if (isLoaded) {
      await this.advance();
    } else {
      this.say(sentences(t('streetWalk.offMap'), outageWords(this.base)));
    }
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

  private async loadAlong({points}: Leg): Promise<boolean> {
    const loading = this.streets.load(this, widened(boxOf(points), ROADSIDE_M));
    await explainingWait(
      this.base,
      'streetWalk',
      t('explore.loading'),
      within(this.base.clock, ANSWER_LIMIT_MS, loading),
    );
    this.streets.release(this);
    return points.every(point => this.streets.map.covers(point));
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
