import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {areasAtom} from '@/atoms/saved';
import {ActionButton} from '@/components/ActionButton';
import {EmptyState} from '@/components/EmptyState';
import {ListPage} from '@/components/ListPage';
import {StatusLine} from '@/components/StatusLine';

import {AreaCard} from './components/AreaCard';

export function AreasScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const areas = useAtomValue(areasAtom);
  return (
    <ListPage
      items={areas}
      keyOf={({id}) => id}
      renderRow={area => <AreaCard area={area} />}>
      <ActionButton
        emphasis="primary"
        icon="download"
        label={t('areas.add')}
        run={() => navigate('NewArea')}
      />
      <StatusLine
        feature="areas"
        placeholder={t('areas.count', {count: areas.length})}
      />
      {areas.length === 0 && <EmptyState icon="map" text={t('areas.empty')} />}
    </ListPage>
  );
}
