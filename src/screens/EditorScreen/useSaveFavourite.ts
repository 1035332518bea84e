import {useTranslation} from 'react-i18next';

import {isAccurate} from '@/core/position/fixQuality';
import {useSheet} from '@/hooks/useSheet';
import {useCore} from '@/hooks/useWiring';
import {accuracyWords, sentences} from '@/i18n/phrases';

import type {CheckedValues} from './editorForm';
import type {Positions} from './usePositions';

type Outcome = 'saved' | 'declined' | 'failed';

/** Asks whatever must be asked, then saves. */
export function useSaveFavourite(
  positions: Positions,
  id?: string,
): (values: CheckedValues) => Promise<Outcome> {
  const {t} = useTranslation();
  const {favourites, speech, settings, gate} = useCore();
  const showSheet = useSheet();

  function agrees(
    title: string,
    text: string,
    label: string,
  ): Promise<boolean> {
    return new Promise(resolve =>
      showSheet({
        title,
        text,
        actions: [{label, emphasis: 'primary', run: () => resolve(true)}],
        dismissLabel: t('editor.keepEditing'),
        onDismiss: () => resolve(false),
      }),
    );
  }

  function acceptsPoorFix(accuracyM: number): Promise<boolean> {
    const text = t('editor.uncertain.text', {
      accuracy: accuracyWords(accuracyM, settings.current.units),
    });
    speech.answer('favourites', sentences(t('location.uncertain'), text));
    return agrees(t('location.uncertain'), text, t('editor.uncertain.confirm'));
  }

  function keepsBoth(name: string): Promise<boolean> {
    return agrees(
      t('editor.duplicate.title'),
      t('editor.duplicate.text', {name}),
      t('editor.duplicate.confirm'),
    );
  }

  return async ({name, address, position, alertDistance, alertEnabled}) => {
    const point = await positions.locate(position);
    if (!point) {
      speech.answer(
        'favourites',
        sentences(
          t('editor.notSaved'),
          t(`location.${gate.problem ?? 'noFix'}`),
        ),
      );
      return 'failed';
    }
    if (
      'accuracyM' in point &&
      !isAccurate(point) &&
      !(await acceptsPoorFix(point.accuracyM))
    ) {
      return 'declined';
    }
    if (favourites.isNameTaken(name, id) && !(await keepsBoth(name))) {
      return 'declined';
    }
    const draft = {
      name,
      address,
      lat: point.lat,
      lon: point.lon,
      alertDistanceM: alertDistance,
      alertEnabled,
    };
    return favourites.save(draft, id) ? 'saved' : 'failed';
  };
}
