import {z} from 'zod';

import {t} from '@/i18n';
import {exactDistanceWords} from '@/i18n/phrases';
import {
  ALERT_DISTANCE_M,
  MAX_NAME_LENGTH,
  favouriteNameSchema,
} from '@/models/Favourite';
import type {Units} from '@/models/Settings';
import type {EditorSubject} from '@/navigation/routes';
import {tidyText} from '@/utils/text';
import {inShortUnit, parseDistance} from '@/utils/units';

export type PositionChoice = EditorSubject['position'];

export interface TypedValues {
  name: string;
  address: string;
  position: PositionChoice;
  alertDistance: string;
  alertEnabled: boolean;
}

export interface CheckedValues extends Omit<TypedValues, 'alertDistance'> {
  /** In metres. */
  alertDistance: number;
}

export function editorSchema(
  units: Units,
): z.ZodType<CheckedValues, TypedValues> {
  const outOfRange = t('editor.distanceRange', {
    min: Math.round(inShortUnit(ALERT_DISTANCE_M.min, units)),
    max: exactDistanceWords(ALERT_DISTANCE_M.max, units),
  });
  return z.object({
    name: z
      .string()
      .transform(tidyText)
      .refine(name => name !== '', t('editor.nameMissing'))
      .refine(
        name => favouriteNameSchema.safeParse(name).success,
        t('editor.nameTooLong', {limit: MAX_NAME_LENGTH}),
      ),
    address: z.string().transform(tidyText),
    position: z.custom<PositionChoice>(),
    alertDistance: z
      .string()
      .transform(text => parseDistance(text, units, ALERT_DISTANCE_M))
      .pipe(z.number(outOfRange)),
    alertEnabled: z.boolean(),
  });
}
