import {mapBearingAtom} from '@/atoms/map';
import {t} from '@/i18n';
import {compassWord, distanceWords, sentences} from '@/i18n/phrases';
import type {LatLon, XY} from '@/models/Geo';
import {
  type CanvasSize,
  DEFAULT_SPAN_M,
  type RemotePlace,
  SPANS_M,
} from '@/models/MapView';
import {metresBetween, movedToward} from '@/utils/geo';
import {fromTouch, hasCentre, pointsPerMetre} from '@/utils/projection';
import {clamp} from '@/utils/units';

import type {Base} from '../Base';
import {isAccurate} from '../position/fixQuality';
import type {Whereabouts} from '../position/Whereabouts';
import {explainingWait} from '../speech/explainingWait';
import type {Geocoder} from '../streets/lookup/Geocoder';
import {placeSentences} from '../streets/lookup/Place';
import type {PlaceFinder} from '../streets/lookup/PlaceFinder';
import type {StreetSupply} from '../streets/supply/StreetSupply';
import {Finger} from './Finger';
import {MapCamera} from './MapCamera';
import {MapLoader} from './MapLoader';
import {MapSensors} from './MapSensors';
import {StreetWalk} from './streetWalk/StreetWalk';

// About half a fingertip, in screen points.
const OWN_POSITION_RADIUS = 16;
const MAPPED_LATITUDES = {min: -85, max: 85};

/** What the user can do on Explore Map. */
export class ExploreMap {
  readonly streetWalk: StreetWalk;
  private readonly loader: MapLoader;
  private readonly camera: MapCamera;
  private readonly sensors: MapSensors;
  private readonly finger: Finger;
  private searched: RemotePlace | null = null;
  private isOnOwnPosition = false;

  constructor(
    private readonly base: Base,
    private readonly whereabouts: Whereabouts,
    streets: StreetSupply,
    geocoder: Geocoder,
    private readonly places: PlaceFinder,
  ) {
    this.loader = new MapLoader(base, streets);
    this.camera = new MapCamera(base.store, this.loader);
    this.sensors = new MapSensors(base, whereabouts, this.camera);
    this.finger = new Finger(base, streets, this.loader, geocoder);
    this.streetWalk = new StreetWalk(base, streets, this.camera, this.loader);
  }

  /** Sets the map on a remote place, or on the user. Call `resume` once it is on screen. */
  open(place: RemotePlace | null): void {
    this.searched = place;
    this.streetWalk.reset();
    this.loader.startAfresh();
    this.base.speech.show('explore', undefined);
    this.camera.followsWalker = !place;
    this.camera.change({
      centre: place,
      spanM: DEFAULT_SPAN_M,
      isRemote: place !== null,
      isHeadingUp: !place && this.base.settings.current.headingUp,
    });
  }

  resume(): void {
    this.camera.setOnScreen(true);
    const {isRemote, isHeadingUp} = this.camera.view;
    if (!isRemote || isHeadingUp) {
      this.sensors.start();
    }
  }

  pause(): void {
    this.lift();
    this.sensors.stop();
    this.camera.setOnScreen(false);
    this.base.speech.withdraw(({feature}) => feature === 'explore');
  }

  resize(size: CanvasSize): void {
    if (size.width > 0 && size.height > 0) {
      this.camera.resize(size);
    }
  }

  touch(touch: XY): void {
    const {view, isHeld} = this.camera;
    if (!isHeld) {
      this.camera.hold(true);
      this.base.speech.stopWaitingForFocus();
    }
    if (hasCentre(view)) {
      const point = fromTouch(view, this.base.store.get(mapBearingAtom), touch);
      this.finger.moveTo(point);
      this.feelOwnPosition(point);
    } else if (!isHeld) {
      this.explainNoCentre();
    }
  }

  lift(): void {
    this.finger.lift();
    this.camera.hold(false);
    this.isOnOwnPosition = false;
  }

  /** 1 widens the area, and -1 narrows it. */
  zoom(step: 1 | -1): void {
    const ends = {min: 0, max: SPANS_M.length - 1};
    const index = clamp(SPANS_M.indexOf(this.camera.view.spanM) + step, ends);
    if (index === ends.max || index === ends.min) {
      this.say(t(index === ends.max ? 'explore.maximum' : 'explore.minimum'));
    } else {
      this.say(t('explore.span', {distance: this.distance(SPANS_M[index])}));
    }
    this.camera.change({spanM: SPANS_M[index]});
  }

  /** Moves half a span along a true bearing, however the map is turned. */
  pan(bearingDeg: number): void {
    const centre = this.requireCentre();
    if (centre) {
      const metres = this.camera.view.spanM / 2;
      const {lat, lon} = movedToward(centre, bearingDeg, metres);
      this.say(
        t('explore.moved', {
          distance: this.distance(metres),
          direction: compassWord(bearingDeg),
        }),
      );
      this.streetWalk.reset();
      this.camera.moveTo({lat: clamp(lat, MAPPED_LATITUDES), lon});
    }
  }

  async returnToPosition(): Promise<void> {
    const fix = await this.sensors.start();
    if (fix) {
      this.streetWalk.reset();
      this.camera.followsWalker = true;
      this.sayOfCentre(t('explore.returned'));
      this.camera.change({
        centre: {lat: fix.lat, lon: fix.lon},
        isRemote: false,
      });
    }
  }

  toggleHeadingUp(): void {
    const isHeadingUp = !this.camera.view.isHeadingUp;
    this.say(t(isHeadingUp ? 'explore.headingUp' : 'explore.northUp'));
    this.camera.change({isHeadingUp});
    if (isHeadingUp) {
      this.sensors.start();
    }
  }

  async sayCentre(): Promise<void> {
    const centre = this.requireCentre();
    if (centre) {
      const searchedStreet =
        centre === this.searched ? this.searched.street : undefined;
      const place = await explainingWait(
        this.base,
        'explore',
        t('explore.findingAddress'),
        this.places.find(centre, searchedStreet),
      );
      const isStillThere =
        this.camera.followsWalker || this.camera.view.centre === centre;
      if (isStillThere && this.camera.isOnScreen) {
        this.sayOfCentre(
          placeSentences(place, centre, this.base.settings.current.units),
        );
      }
    }
  }

  startStreetWalk(): void {
    const centre = this.requireCentre();
    if (centre) {
      this.streetWalk.start(centre);
    }
  }

  /** The map's centre. If it has none yet, the user is told why. */
  requireCentre(): LatLon | null {
    const {centre} = this.camera.view;
    if (!centre) {
      this.explainNoCentre();
    }
    return centre;
  }

  private explainNoCentre(): void {
    this.say(t(`location.${this.whereabouts.gate.problem ?? 'noFix'}`));
  }

  private feelOwnPosition(point: LatLon): void {
    const fix = this.whereabouts.position.currentFix;
    const isOnIt =
      fix !== null &&
      metresBetween(fix, point) * pointsPerMetre(this.camera.view) <=
        OWN_POSITION_RADIUS;
    if (isOnIt && !this.isOnOwnPosition) {
      this.base.haptics.play('ownPosition');
    }
    this.isOnOwnPosition = isOnIt;
  }

  private sayOfCentre(words: string): void {
    const fix = this.whereabouts.position.currentFix;
    const isUncertain = this.camera.followsWalker && !(fix && isAccurate(fix));
    this.say(isUncertain ? sentences(words, t('location.uncertain')) : words);
  }

  private distance(metres: number): string {
    return distanceWords(metres, this.base.settings.current.units);
  }

  private say(text: string): void {
    this.base.speech.answer('explore', text);
  }
}
