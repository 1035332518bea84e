import {useAtomValue} from 'jotai';
import {type ComponentProps, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {favouritesAtom} from '@/atoms/saved';
import {ActionButton} from '@/components/ActionButton';
import {FavouriteList} from '@/components/FavouriteList';
import {ButtonRow, Stack} from '@/components/Layout';
import {StatusLine} from '@/components/StatusLine';
import {useCore} from '@/hooks/useWiring';

import {AddButtons} from './components/AddButtons';
import {CheckMark} from './components/CheckMark';
import {useFavouriteActions} from './useFavouriteActions';

type ControlsOf = ComponentProps<typeof FavouriteList>['controlsOf'];

export function FavouritesScreen(): ReactElement {
  const {t} = useTranslation();
  const {transfer, speech} = useCore();
  const favourites = useAtomValue(favouritesAtom);
  const actionsOf = useFavouriteActions();
  /** Null unless the user is choosing what to share. */
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  const controlsOf: ControlsOf = favourite => {
    if (!chosenIds) {
      const actions = actionsOf(favourite);
      return {onPress: actions[0].run, actions};
    }
    const isChecked = chosenIds.includes(favourite.id);
    return {
      role: 'checkbox',
      isChecked,
      mark: <CheckMark isChecked={isChecked} />,
      onPress: () =>
        setChosenIds(
          isChecked
            ? chosenIds.filter(id => id !== favourite.id)
            : [...chosenIds, favourite.id],
        ),
    };
  };

  function startChoosing(): void {
    setChosenIds([]);
    speech.answer('favourites', t('favourites.selecting'));
  }

  function share(): void {
    const shared = favourites.filter(({id}) => chosenIds?.includes(id) ?? true);
    if (shared.length === 0) {
      startChoosing();
    } else {
      transfer.share(shared);
    }
  }

  return (
    <FavouriteList feature="favourites" controlsOf={controlsOf}>
      <Stack $gap={8}>
        <AddButtons />
        {favourites.length > 0 && (
          <ButtonRow>
            <ActionButton
              icon="share"
              label={
                chosenIds
                  ? t('favourites.shareSelected', {count: chosenIds.length})
                  : t('favourites.shareAll')
              }
              run={share}
            />
            <ActionButton
              label={t(
                chosenIds ? 'favourites.stopSelecting' : 'favourites.select',
              )}
              run={chosenIds ? () => setChosenIds(null) : startChoosing}
            />
          </ButtonRow>
        )}
      </Stack>
      <StatusLine
        feature="favourites"
        placeholder={t('favourites.count', {count: favourites.length})}
      />
    </FavouriteList>
  );
}
