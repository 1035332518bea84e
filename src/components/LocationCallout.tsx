import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {onlyWhileOpenAtom} from '@/atoms/guidance';
import {locationProblemAtom} from '@/atoms/position';
import {useCore} from '@/hooks/useWiring';

import {Callout} from './Callout';

/** Offers the system's settings while location is off, or too limited for a screen that needs it in the background. */
export function LocationCallout({
  needsBackground = false,
}: {
  needsBackground?: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const {gate} = useCore();
  const problem = useAtomValue(locationProblemAtom);
  const isOnlyWhileOpen = useAtomValue(onlyWhileOpenAtom);
  const action = {
    label: t('location.openSettings'),
    run: () => gate.openSettings(),
  };

  if (problem) {
    return <Callout text={t(`location.mend.${problem}`)} action={action} />;
  }
  return needsBackground && isOnlyWhileOpen ? (
    <Callout text={t('guidance.allowBackground')} action={action} />
  ) : null;
}
