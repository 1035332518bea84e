import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Callout} from '@/components/Callout';
import {Page} from '@/components/Page';
import {useCore} from '@/hooks/useWiring';
import {sentences} from '@/i18n/phrases';

export function CrashNotice(): ReactElement {
  const {t} = useTranslation();
  const {speech} = useCore();
  const navigation = useNavigation();

  useEffect(
    () =>
      speech.answer('app', sentences(t('app.crashTitle'), t('app.crashHelp'))),
    [speech, t],
  );

  return (
    <Page>
      <Callout
        title={t('app.crashTitle')}
        text={t('app.crashHelp')}
        action={{
          label: t('app.backToHome'),
          emphasis: 'primary',
          run: () => navigation.reset({routes: [{name: 'Home'}]}),
        }}
      />
    </Page>
  );
}
