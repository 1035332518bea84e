import {followedStreetAtom, lastStopPassedAtom} from '@/atoms/guidance';
import {speakingAtom} from '@/atoms/speech';
import {t} from '@/i18n';
import {capitalised, clauses, sentences} from '@/i18n/phrases';
import type {Fix} from '@/models/Fix';
import {SECOND_MS} from '@/utils/time';

import type {Base} from '../../Base';
import type {RoadGraph} from '../../streets/junctions/RoadGraph';
import {addressesAround} from '../../streets/map/houseNumbers';
import {stopWords} from '../../streets/map/landmarks';
import type {StreetMatch} from '../../streets/map/matching';
import {rangeWords} from '../../streets/map/numberWords';
import type {StreetMap} from '../../streets/map/StreetMap';
import {JunctionLookout} from './JunctionLookout';
import type {MonitorVoice} from './MonitorVoice';
import type {Stride} from './Pace';
import {StopLookout} from './StopLookout';
import {type Standing, StreetTracker} from './StreetTracker';

// A stop that had to wait for its turn is by then behind the rider.
const STILL_PASSING_MS = 3 * SECOND_MS;

/** Decides what Monitor says over one unbroken run of fixes on a loaded map. */
export class Commentary {
  private readonly tracker = new StreetTracker();
  private readonly junctions = new JunctionLookout();
  private stops = new StopLookout();
  private standing: Standing | null = null;
  private toldStreet = '';
  private toldNumbers = '';
  private sinceNumbersM = 0;
  private untoldStop: {name: string; passedAt: number} | null = null;

  constructor(
    private readonly base: Base,
    private readonly voice: MonitorVoice,
  ) {}

  get hasBegun(): boolean {
    return this.standing !== null;
  }

  walk(graph: RoadGraph, fix: Fix, stride: Stride): void {
    const {monitorIntervalM, announceJunctions, units} =
      this.base.settings.current;
    const {words, on} = this.track(graph.map, fix, stride, false);
    this.stops = new StopLookout();
    this.untoldStop = null;
    this.sinceNumbersM += stride.metres;
    const wasSilent = this.base.store.get(speakingAtom) === null;

    if (words !== this.toldStreet) {
      this.toldStreet = words;
      this.toldNumbers = '';
      this.voice.say(
        'street',
        clauses(words, on && this.newNumbers(graph.map, on)),
      );
    } else if (on && this.sinceNumbersM >= monitorIntervalM) {
      const numbers = this.newNumbers(graph.map, on);
      if (numbers) {
        this.voice.say('numbers', capitalised(numbers));
      }
    }

    // Its distance would go stale in the queue, so it waits here until nothing else is speaking.
    const junction =
      on &&
      announceJunctions &&
      wasSilent &&
      this.junctions.look(graph, on, stride.courseDeg, units);
    if (junction) {
      this.voice.say('junction', junction);
    }
  }

  /** A vehicle that stands still has no stride, but may have news that was held back. */
  ride(map: StreetMap, fix: Fix, stride: Stride | null): void {
    const {clock, store} = this.base;
    if (stride) {
      const {on} = this.track(map, fix, stride, true);
      const stop = this.stops.look(map, fix, on !== null);
      if (stop) {
        this.untoldStop = {name: stopWords(stop), passedAt: clock.now()};
        store.set(lastStopPassedAtom, this.untoldStop.name);
      }
    }
    if (this.voice.isRested && this.standing) {
      this.tellRider(this.standing.words);
    }
  }

  private tellRider(streetWords: string): void {
    const {untoldStop} = this;
    const isPassing =
      untoldStop &&
      this.base.clock.now() - untoldStop.passedAt <= STILL_PASSING_MS;
    const stop =
      untoldStop &&
      t(isPassing ? 'monitor.passing' : 'monitor.passed', {
        stop: untoldStop.name,
      });
    this.untoldStop = null;
    if (streetWords !== this.toldStreet) {
      this.toldStreet = streetWords;
      this.voice.say(
        'street',
        stop ? sentences(streetWords, stop) : streetWords,
      );
    } else if (stop) {
      this.voice.say('stop', stop);
    }
  }

  private track(
    map: StreetMap,
    fix: Fix,
    stride: Stride,
    isRiding: boolean,
  ): Standing {
    this.standing = this.tracker.update(map, fix, stride, isRiding);
    this.base.store.set(
      followedStreetAtom,
      this.standing.on?.segment.name || undefined,
    );
    return this.standing;
  }

  /** Empty if they are the same as last time. */
  private newNumbers(map: StreetMap, on: StreetMatch): string {
    const numbers = rangeWords(
      addressesAround(map, on, this.base.settings.current.monitorIntervalM / 2),
    );
    const isNews = numbers !== this.toldNumbers;
    this.toldNumbers = numbers || this.toldNumbers;
    this.sinceNumbersM = 0;
    return isNews ? numbers : '';
  }
}
