import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {aroundAtom} from '@/atoms/map';
import {ActionButton} from '@/components/ActionButton';
import {Choices} from '@/components/Choices';
import {ListPage} from '@/components/ListPage';
import {LocationCallout} from '@/components/LocationCallout';
import {StatusLine} from '@/components/StatusLine';
import {HelpText} from '@/components/Typography';
import {useCore} from '@/hooks/useWiring';
import {NEARBY_FILTERS} from '@/models/NearbyThing';
import type {Routes} from '@/navigation/routes';

import {ThingRow} from './components/ThingRow';

export function AroundMeScreen(): ReactElement {
  const {t} = useTranslation();
  const {aroundMe} = useCore();
  const navigation = useNavigation();
  const spot = useRoute<RouteProp<Routes, 'AroundMe'>>().params?.spot;
  const {filter, things} = useAtomValue(aroundAtom);

  useEffect(() => {
    navigation.setOptions({
      title: t(spot ? 'explore.aroundCentre' : 'around.title'),
    });
    aroundMe.ask(spot);
    return () => aroundMe.close();
  }, [aroundMe, navigation, spot, t]);

  return (
    <ListPage
      items={things}
      keyOf={({thing}) => thing.id}
      renderRow={nearby => <ThingRow {...nearby} />}>
      <Choices
        title={t('around.show')}
        values={NEARBY_FILTERS}
        labelOf={value => t(`around.filter.${value}`)}
        chosen={filter}
        onChoose={value => aroundMe.ask(spot, value)}
      />
      <StatusLine feature="aroundMe" placeholder={t('around.looking')} />
      {!spot && <LocationCallout />}
      <ActionButton
        icon="around"
        label={t('around.again')}
        run={() => aroundMe.ask(spot, filter)}
      />
      <HelpText>{t('common.attribution')}</HelpText>
    </ListPage>
  );
}
