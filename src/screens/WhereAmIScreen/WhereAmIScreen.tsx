import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '@/components/ActionButton';
import {LastMessage} from '@/components/LastMessage';
import {Stack} from '@/components/Layout';
import {LocationCallout} from '@/components/LocationCallout';
import {Page} from '@/components/Page';
import {HelpText} from '@/components/Typography';
import {useCore} from '@/hooks/useWiring';

export function WhereAmIScreen(): ReactElement {
  const {t} = useTranslation();
  const {whereAmI} = useCore();
  const {navigate} = useNavigation();

  useEffect(() => {
    whereAmI.ask();
  }, [whereAmI]);

  return (
    <Page>
      <LastMessage feature="whereAmI" placeholder={t('location.finding')} />
      <LocationCallout />
      <Stack $gap={8}>
        <ActionButton
          emphasis="primary"
          icon="locate"
          label={t('whereAmI.again')}
          run={() => whereAmI.ask()}
        />
        <ActionButton
          icon="star"
          label={t('whereAmI.save')}
          run={() => navigate('Editor', {position: 'current'})}
        />
        <ActionButton
          icon="around"
          label={t('around.title')}
          run={() => navigate('AroundMe')}
        />
      </Stack>
      <HelpText>{t('common.attribution')}</HelpText>
    </Page>
  );
}
