import {useAtomValue} from 'jotai';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';

import {favouritesAtom} from '@/atoms/saved';
import {searchFavourites} from '@/core/saved/favourites/search';
import {useKnownPosition} from '@/hooks/useKnownPosition';
import {useSettings} from '@/hooks/useSettings';
import {useCore} from '@/hooks/useWiring';
import {compassWord, distanceWords, exactDistanceWords} from '@/i18n/phrases';
import type {Favourite} from '@/models/Favourite';
import type {Feature} from '@/models/Feature';
import {bearingBetween, metresBetween} from '@/utils/geo';

import {EmptyState} from './EmptyState';
import {ListPage} from './ListPage';
import {PlaceEntry} from './PlaceEntry';
import {TextField} from './TextField';

// The count waits for a pause in typing, or it would talk over the keyboard's echo.
const TYPING_PAUSE_MS = 800;

interface Props {
  /** The feature that speaks the count of matches. */
  feature: Feature;
  /** Stands above the search field. */
  children: ReactNode;
  controlsOf: (
    favourite: Favourite,
  ) => Omit<ComponentProps<typeof PlaceEntry>, 'title'>;
}

/** The searchable list of favourites, for managing them or for picking one. */
export function FavouriteList({
  feature,
  children,
  controlsOf,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {speech, favourites: saved} = useCore();
  const {units} = useSettings();
  const position = useKnownPosition();
  const favourites = useAtomValue(favouritesAtom);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchFavourites(favourites, query),
    [favourites, query],
  );

  useEffect(() => {
    if (!query.trim()) {
      return;
    }
    const timer = setTimeout(() => {
      const count = searchFavourites(saved.all, query).length;
      speech.status(
        feature,
        count > 0 ? t('favourites.count', {count}) : t('favourites.noMatch'),
      );
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [feature, query, saved, speech, t]);

  const detailsOf = (favourite: Favourite): string[] => [
    position
      ? t('favourites.away', {
          distance: distanceWords(metresBetween(position, favourite), units),
          direction: compassWord(bearingBetween(position, favourite)),
        })
      : '',
    favourite.address,
    favourite.alertEnabled
      ? t('favourites.alertAt', {
          distance: exactDistanceWords(favourite.alertDistanceM, units),
        })
      : '',
  ];

  return (
    <ListPage
      items={matches}
      keyOf={({id}) => id}
      renderRow={favourite => (
        <PlaceEntry
          title={favourite.name}
          details={detailsOf(favourite)}
          {...controlsOf(favourite)}
        />
      )}>
      {children}
      {favourites.length > 0 && (
        <TextField
          label={t('favourites.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {favourites.length === 0 && (
        <EmptyState icon="star" text={t('favourites.empty')} />
      )}
      {favourites.length > 0 && matches.length === 0 && (
        <EmptyState icon="search" text={t('favourites.noMatch')} />
      )}
    </ListPage>
  );
}
