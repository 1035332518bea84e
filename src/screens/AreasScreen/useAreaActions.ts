import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Action} from '@/components/Action';
import {useSheet} from '@/hooks/useSheet';
import {useCore} from '@/hooks/useWiring';
import type {OfflineArea} from '@/models/OfflineArea';

export function useAreaActions(
  area: OfflineArea,
  isDownloading: boolean,
): Action[] {
  const {t} = useTranslation();
  const {areas} = useCore();
  const {navigate} = useNavigation();
  const showSheet = useSheet();

  const deleteArea = {
    label: t('common.delete'),
    run: () =>
      showSheet({
        title: t('areas.deleteTitle'),
        text: t('areas.deleteText', {area: areas.nameOf(area)}),
        actions: [
          {
            label: t('common.delete'),
            emphasis: 'danger',
            run: () => areas.delete(area.id),
          },
        ],
        dismissLabel: t('common.cancel'),
      }),
  };

  const isReady = area.status === 'ready';
  const explore = {
    label: t('common.explore'),
    run: () => navigate('Explore', {place: area.centre}),
  };
  const cancel = {label: t('areas.cancel'), run: () => areas.cancel(area)};
  const download = {
    label: t(isReady ? 'areas.refresh' : 'areas.retry'),
    run: () => areas.download(area),
  };
  return [
    ...(isReady ? [explore] : []),
    ...(isDownloading ? [cancel] : [download, deleteArea]),
  ];
}
