import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState} from 'react';
import {type Control, useForm} from 'react-hook-form';

import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useSettings} from '@/hooks/useSettings';
import {useCore} from '@/hooks/useWiring';
import {sentences} from '@/i18n/phrases';
import type {EditorSubject} from '@/navigation/routes';
import {inShortUnit} from '@/utils/units';

import {
  type CheckedValues,
  type PositionChoice,
  type TypedValues,
  editorSchema,
} from './editorForm';
import {useAddressSuggestion} from './useAddressSuggestion';
import {usePositions} from './usePositions';
import {useSaveFavourite} from './useSaveFavourite';

interface Editor {
  control: Control<TypedValues, unknown, CheckedValues>;
  positionChoices: PositionChoice[];
  isSaving: boolean;
  hasFailed: boolean;
  submit: () => void;
}

export function useEditor(subject: EditorSubject): Editor {
  const {favourites, speech} = useCore();
  const {units, defaultAlertM} = useSettings();
  const edited =
    subject.position === 'saved' ? favourites.byId(subject.id) : undefined;
  const resolver = useMemo(() => zodResolver(editorSchema(units)), [units]);
  const form = useForm<TypedValues, unknown, CheckedValues>({
    resolver,
    defaultValues: {
      name: subject.position === 'place' ? subject.name : (edited?.name ?? ''),
      address: edited?.address ?? '',
      position: subject.position,
      alertDistance: inShortUnit(
        edited?.alertDistanceM ?? defaultAlertM,
        units,
      ).toFixed(0),
      alertEnabled: edited?.alertEnabled ?? true,
    },
  });
  const positions = usePositions(subject);
  const save = useSaveFavourite(positions, edited?.id);
  const close = useDiscardGuard(form.formState.isDirty);
  const [hasFailed, setHasFailed] = useState(false);
  useAddressSuggestion(form, positions);

  const submit = form.handleSubmit(
    async values => {
      const outcome = await save(values);
      setHasFailed(outcome === 'failed');
      if (outcome === 'saved') {
        close();
      }
    },
    ({name, alertDistance}) =>
      speech.answer(
        'favourites',
        sentences(name?.message, alertDistance?.message),
      ),
  );

  return {
    control: form.control,
    positionChoices: positions.choices,
    isSaving: form.formState.isSubmitting,
    hasFailed,
    submit,
  };
}
