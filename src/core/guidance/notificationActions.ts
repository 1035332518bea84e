import {match} from 'ts-pattern';

import {speakingAtom} from '@/atoms/speech';
import type {Feature} from '@/models/Feature';

import type {WhereAmI} from '../ask/WhereAmI';
import type {Base} from '../Base';
import type {Outing} from './Outing';

const POCKET_FEATURES: Feature[] = ['monitor', 'report', 'alert', 'whereAmI'];

/** The notification has one Repeat, for whichever feature spoke last. */
export function answerNotificationActions(
  {store, speech, backgroundTask}: Base,
  outing: Outing,
  whereAmI: WhereAmI,
): void {
  let lastHeard: Feature = 'monitor';
  store.sub(speakingAtom, () => {
    const message = store.get(speakingAtom);
    if (message && POCKET_FEATURES.includes(message.feature)) {
      lastHeard = message.feature;
    }
  });
  backgroundTask.onAction(action =>
    match(action)
      .with('whereAmI', () => whereAmI.ask())
      .with('repeat', () => speech.repeat(lastHeard))
      .with('stop', () => outing.stopAll())
      .exhaustive(),
  );
}
