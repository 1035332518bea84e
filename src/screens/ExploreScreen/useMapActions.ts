import {useNavigation} from '@react-navigation/native';
import {atom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {IconName} from '@/assets/icons';
import {isWalkingStreetAtom, mapViewAtom} from '@/atoms/map';
import type {Action} from '@/components/Action';
import {useCore} from '@/hooks/useWiring';
import {compassWord} from '@/i18n/phrases';
import {REUSE_SCREEN} from '@/navigation/routes';

const PANS = [
  {icon: 'north', bearingDeg: 0},
  {icon: 'south', bearingDeg: 180},
  {icon: 'west', bearingDeg: 270},
  {icon: 'east', bearingDeg: 90},
] as const;

const isHeadingUpAtom = atom(get => get(mapViewAtom).isHeadingUp);

export type IconAction = Action & {icon: IconName};

export interface MapActions {
  zoom: IconAction[];
  pan: IconAction[];
  labelled: Action[];
  repeat: IconAction;
  all: Action[];
}

/** One list serves the custom actions and the buttons, so neither can lack one. */
export function useMapActions(): MapActions {
  const {t} = useTranslation();
  const {explore, speech} = useCore();
  const {navigate} = useNavigation();
  const isHeadingUp = useAtomValue(isHeadingUpAtom);
  const isWalking = useAtomValue(isWalkingStreetAtom);
  const {streetWalk} = explore;

  function lookAround(): void {
    const spot = explore.requireCentre();
    if (spot) {
      navigate('AroundMe', {spot}, REUSE_SCREEN);
    }
  }

  const zoom: IconAction[] = [
    {label: t('explore.zoomIn'), icon: 'plus', run: () => explore.zoom(-1)},
    {label: t('explore.zoomOut'), icon: 'minus', run: () => explore.zoom(1)},
  ];
  const pan = PANS.map(({icon, bearingDeg}) => ({
    label: t('explore.pan', {direction: compassWord(bearingDeg)}),
    icon,
    run: () => explore.pan(bearingDeg),
  }));
  const steps: Action[] = isWalking
    ? [
        {
          label: t('streetWalk.advance'),
          emphasis: 'primary',
          run: () => streetWalk.advance(),
        },
        {label: t('streetWalk.choose'), run: () => streetWalk.chooseNextWay()},
        {label: t('streetWalk.goBack'), run: () => streetWalk.goBack()},
        {label: t('streetWalk.repeat'), run: () => speech.repeat('streetWalk')},
      ]
    : [];
  const walk: Action = isWalking
    ? {label: t('streetWalk.end'), run: () => streetWalk.end()}
    : {
        label: t('streetWalk.start'),
        icon: 'route',
        run: () => explore.startStreetWalk(),
      };
  const others: Action[] = [
    {
      label: t('explore.return'),
      icon: 'locate',
      run: () => explore.returnToPosition(),
    },
    {
      label: t(isHeadingUp ? 'explore.useNorthUp' : 'explore.useHeadingUp'),
      icon: 'compass',
      run: () => explore.toggleHeadingUp(),
    },
    {label: t('explore.aroundCentre'), icon: 'around', run: lookAround},
    {
      label: t('search.title'),
      icon: 'search',
      run: () => navigate('Find', undefined, REUSE_SCREEN),
    },
    {
      label: t('explore.saveCentre'),
      icon: 'star',
      run: () =>
        explore.requireCentre() && navigate('Editor', {position: 'centre'}),
    },
  ];
  const centre: Action = {
    label: t('explore.centre'),
    icon: 'pin',
    run: () => explore.sayCentre(),
  };
  const repeat: IconAction = {
    label: t('common.repeat'),
    icon: 'repeat',
    run: () => speech.repeat('explore'),
  };

  // During a walk, its steps are used over and over, so they come first in a screen reader's list.
  const all = [...steps, ...zoom, ...pan, centre, walk, ...others, repeat];
  return {
    zoom,
    pan,
    labelled: [walk, ...steps, centre, ...others],
    repeat,
    all,
  };
}
