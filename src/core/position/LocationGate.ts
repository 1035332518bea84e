import {
  type LocationPrompt,
  locationProblemAtom,
  locationPromptAtom,
} from '@/atoms/position';
import {t} from '@/i18n';
import type {Feature} from '@/models/Feature';
import type {LocationAccess, LocationProblem} from '@/models/LocationAccess';

import type {Base} from '../Base';

/** Explains and asks for location permission, and says what is wrong when there is none. */
export class LocationGate {
  private asking: Promise<LocationAccess> | null = null;

  constructor(private readonly base: Base) {
    base.inFront.onChange(isInFront => {
      if (isInFront && this.problem) {
        this.findProblem();
      }
    });
  }

  get problem(): LocationProblem | null {
    return this.base.store.get(locationProblemAtom);
  }

  /** True if the feature may use GPS. Otherwise the user has been told why not. */
  async ensure(feature: Feature): Promise<boolean> {
    this.asking ??= this.ask();
    const problem = this.record(await this.asking);
    this.asking = null;
    if (problem) {
      this.base.speech.answer(feature, t(`location.${problem}`));
    }
    return problem === null;
  }

  /** Asks only once, because on Android each request takes the user out of the app. */
  async ensureBackground(): Promise<boolean> {
    const {permissions, settings} = this.base;
    if (await permissions.checkBackgroundLocation()) {
      return true;
    }
    if (
      settings.current.backgroundExplained ||
      !(await this.explain('background'))
    ) {
      return false;
    }
    settings.remember('backgroundExplained');
    return permissions.requestBackgroundLocation();
  }

  /** For a screen that is better with a position, but would not ask for one. */
  async isGranted(): Promise<boolean> {
    return (await this.base.permissions.checkLocation()) === 'precise';
  }

  /** Looks without asking or speaking. */
  async findProblem(): Promise<LocationProblem | null> {
    return this.record(await this.base.permissions.checkLocation());
  }

  openSettings(): void {
    this.base.permissions.openSettings(this.problem ?? 'notGranted');
  }

  private async ask(): Promise<LocationAccess> {
    const {permissions, settings, inFront} = this.base;
    const access = await permissions.checkLocation();
    if (access === 'precise' || access === 'switchedOff' || !inFront.get()) {
      return access;
    }
    if (
      !settings.current.locationExplained &&
      !(await this.explain('foreground'))
    ) {
      return access;
    }
    settings.remember('locationExplained');
    return permissions.requestLocation();
  }

  private explain(kind: LocationPrompt['kind']): Promise<boolean> {
    const {store} = this.base;
    store.get(locationPromptAtom)?.answer(false);
    return new Promise(resolve => {
      store.set(locationPromptAtom, {
        kind,
        answer: agrees => {
          store.set(locationPromptAtom, null);
          resolve(agrees);
        },
      });
    });
  }

  private record(access: LocationAccess): LocationProblem | null {
    const problem = access === 'precise' ? null : access;
    this.base.store.set(locationProblemAtom, problem);
    return problem;
  }
}
