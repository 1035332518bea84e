import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '@/components/ActionButton';
import {Page} from '@/components/Page';
import {SafetyWords} from '@/components/SafetyWords';
import {useCore} from '@/hooks/useWiring';

export function SafetyScreen(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useCore();
  const navigation = useNavigation();

  function accept(): void {
    settings.remember('disclaimerAccepted');
    navigation.reset({routes: [{name: 'Home'}]});
  }

  return (
    <Page>
      <SafetyWords />
      <ActionButton
        emphasis="primary"
        label={t('safety.accept')}
        run={accept}
      />
    </Page>
  );
}
