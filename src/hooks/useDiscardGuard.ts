import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useSheet} from './useSheet';

/** Asks before a screen with unsaved changes closes. Gives a way to close it without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showSheet = useSheet();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({data}) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isSaved.current) {
      leave();
    } else {
      showSheet({
        title: t('editor.discard.title'),
        text: t('editor.discard.text'),
        actions: [
          {label: t('editor.discard.confirm'), emphasis: 'danger', run: leave},
        ],
        dismissLabel: t('editor.keepEditing'),
      });
    }
  });

  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
