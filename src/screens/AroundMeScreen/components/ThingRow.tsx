import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PlaceEntry} from '@/components/PlaceEntry';
import {clauses} from '@/i18n/phrases';
import type {NearbyThing} from '@/models/NearbyThing';
import {REUSE_SCREEN} from '@/navigation/routes';

export function ThingRow({
  thing: {name, what, kind, lat, lon},
  where,
}: NearbyThing): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const explore = (): void =>
    navigate(
      'Explore',
      {place: {lat, lon, street: kind === 'street' ? name : undefined}},
      REUSE_SCREEN,
    );
  const save = (): void =>
    navigate('Editor', {position: 'place', name, point: {lat, lon}});

  return (
    <PlaceEntry
      title={name}
      details={[clauses(what(), where())]}
      onPress={explore}
      actions={[
        {label: t('common.explore'), icon: 'map', run: explore},
        {label: t('whereAmI.save'), icon: 'star', run: save},
      ]}
    />
  );
}
