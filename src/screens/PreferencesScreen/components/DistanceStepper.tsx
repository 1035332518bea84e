import type {ReactElement} from 'react';

import {useSettings} from '@/hooks/useSettings';
import {useCore} from '@/hooks/useWiring';
import {clauses, exactDistanceWords} from '@/i18n/phrases';

import {Stepper} from './Stepper';

interface Props {
  name: 'monitorIntervalM' | 'defaultAlertM';
  title: string;
  steps: number[];
}

export function DistanceStepper({name, title, steps}: Props): ReactElement {
  const {settings, speech} = useCore();
  const {units, [name]: metres} = useSettings();

  function change(wanted: number): void {
    if (settings.change(name, wanted)) {
      speech.answer(
        'settings',
        clauses(title, exactDistanceWords(wanted, units)),
      );
    }
  }

  return (
    <Stepper
      title={title}
      steps={steps}
      value={metres}
      valueWords={exactDistanceWords(metres, units)}
      onChange={change}
    />
  );
}
