import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Action} from '@/components/Action';
import {useSheet} from '@/hooks/useSheet';
import {useCore} from '@/hooks/useWiring';
import {distanceWords, listWords, sentences} from '@/i18n/phrases';
import type {Favourite} from '@/models/Favourite';

/** Open, edit, delete and share, in that order. */
export function useFavouriteActions(): (favourite: Favourite) => Action[] {
  const {t} = useTranslation();
  const {favourites, transfer, areas, settings} = useCore();
  const {navigate} = useNavigation();
  const showSheet = useSheet();

  function confirmDelete(favourite: Favourite): void {
    const {name} = favourite;
    const radii = areas
      .around(favourite)
      .map(area => distanceWords(area.radiusM, settings.current.units));
    showSheet({
      title: t('favourites.deleteTitle', {name}),
      text: sentences(
        radii.length > 0 &&
          t('favourites.deleteAreas', {
            count: radii.length,
            radii: listWords(radii),
            name,
          }),
        t('favourites.deleteText'),
      ),
      actions: [
        {
          label: t('common.delete'),
          emphasis: 'danger',
          run: () => favourites.delete(favourite),
        },
      ],
      dismissLabel: t('common.cancel'),
    });
  }

  return favourite => {
    const {id, lat, lon} = favourite;
    return [
      {
        label: t('favourites.open'),
        run: () => navigate('Explore', {place: {lat, lon}}),
      },
      {
        label: t('favourites.edit'),
        run: () => navigate('Editor', {position: 'saved', id}),
      },
      {label: t('common.delete'), run: () => confirmDelete(favourite)},
      {label: t('favourites.share'), run: () => transfer.share([favourite])},
    ];
  };
}
