import {useEffect, useRef} from 'react';
import {type UseFormReturn, useWatch} from 'react-hook-form';

import {addressOf} from '@/core/streets/lookup/Place';
import {useCore} from '@/hooks/useWiring';

import type {CheckedValues, TypedValues} from './editorForm';
import type {Positions} from './usePositions';

/** Fills in the address of the chosen position. It replaces only its own suggestion, or nothing. */
export function useAddressSuggestion(
  form: UseFormReturn<TypedValues, unknown, CheckedValues>,
  positions: Positions,
): void {
  const {places} = useCore();
  const {control, getValues, getFieldState, resetField} = form;
  const choice = useWatch({control, name: 'position'});
  const suggested = useRef('');

  useEffect(() => {
    let isWanted = true;
    const isOurs = (): boolean =>
      !getFieldState('address').isDirty &&
      getValues('address') === suggested.current;

    async function suggest(): Promise<void> {
      const point = await positions.locate(choice);
      const address =
        point && isOurs() ? addressOf(await places.find(point)) : '';
      if (isWanted && isOurs()) {
        suggested.current = address;
        resetField('address', {defaultValue: address});
      }
    }

    suggest();
    return () => {
      isWanted = false;
    };
  }, [choice, getFieldState, getValues, places, positions, resetField]);
}
