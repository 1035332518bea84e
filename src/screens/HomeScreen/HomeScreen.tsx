import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {reportTargetAtom} from '@/atoms/guidance';
import type {Action} from '@/components/Action';
import {Stack} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {LocationCallout} from '@/components/LocationCallout';
import {Page} from '@/components/Page';
import {useCore} from '@/hooks/useWiring';
import type {Feature} from '@/models/Feature';

import {HomeCard} from './components/HomeCard';
import {MonitorCard} from './components/MonitorCard';
import {Notices} from './components/Notices';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const {speech, whereAmI, aroundMe} = useCore();
  const {navigate} = useNavigation();
  const destination = useAtomValue(reportTargetAtom);
  const repeatOf = (feature: Feature): Action => ({
    label: t('common.repeat'),
    run: () => speech.repeat(feature),
  });

  return (
    <Page>
      <Notices />
      <Stack>
        <HomeCard
          icon="map"
          title={t('explore.title')}
          help={t('home.exploreHelp')}
          onPress={() => navigate('Explore')}
          actions={[
            {label: t('search.title'), run: () => navigate('Find')},
            repeatOf('explore'),
          ]}
        />
        <HomeCard
          icon="locate"
          title={t('whereAmI.title')}
          help={t('home.whereAmIHelp')}
          onPress={() => navigate('WhereAmI')}
          actions={[
            {label: t('home.speakLocation'), run: () => whereAmI.ask()},
            repeatOf('whereAmI'),
          ]}
        />
        <MonitorCard />
        <LocationCallout needsBackground />
        <HomeCard
          icon="star"
          title={t('favourites.title')}
          help={t('home.favouritesHelp')}
          onPress={() => navigate('Favourites')}
          actions={[
            {
              label: t('favourites.add'),
              run: () => navigate('Editor', {position: 'current'}),
            },
          ]}
        />
        <HomeCard
          icon="flag"
          title={t('report.title')}
          help={
            destination
              ? t('home.reportingTo', {name: destination.name})
              : t('home.reportHelp')
          }
          onPress={() => navigate('Report')}
          actions={[repeatOf('report')]}
        />
      </Stack>
      <View>
        <ListRow
          icon="search"
          title={t('search.title')}
          onPress={() => navigate('Find')}
        />
        <ListRow
          icon="around"
          title={t('around.title')}
          onPress={() => navigate('AroundMe')}
          actions={[
            {label: t('home.speakAround'), run: () => aroundMe.ask()},
            repeatOf('aroundMe'),
          ]}
        />
        <ListRow
          icon="download"
          title={t('areas.title')}
          onPress={() => navigate('Areas')}
        />
        <ListRow
          icon="sliders"
          title={t('settings.title')}
          onPress={() => navigate('Preferences')}
        />
        <ListRow
          icon="help"
          title={t('help.title')}
          onPress={() => navigate('Help')}
        />
      </View>
    </Page>
  );
}
