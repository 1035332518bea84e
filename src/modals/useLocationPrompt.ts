import {useAtomValue} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {locationPromptAtom} from '@/atoms/position';
import {useSheet} from '@/hooks/useSheet';

/** Shows the core's reason for wanting location, before the system asks. */
export function useLocationPrompt(): void {
  const {t} = useTranslation();
  const showSheet = useSheet();
  const prompt = useAtomValue(locationPromptAtom);

  useEffect(() => {
    if (prompt) {
      showSheet({
        title: t(`location.${prompt.kind}.title`),
        text: t(`location.${prompt.kind}.text`),
        actions: [
          {
            label: t('location.proceed'),
            emphasis: 'primary',
            run: () => prompt.answer(true),
          },
        ],
        dismissLabel: t('location.notNow'),
        onDismiss: () => prompt.answer(false),
      });
    }
  }, [prompt, showSheet, t]);
}
