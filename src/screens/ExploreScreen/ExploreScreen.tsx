import {
  type RouteProp,
  useFocusEffect,
  useRoute,
} from '@react-navigation/native';
import {type ReactElement, useCallback, useLayoutEffect, useState} from 'react';
import styled from 'styled-components/native';

import {useCore} from '@/hooks/useWiring';
import type {Routes} from '@/navigation/routes';

import {Caption} from './components/Caption';
import {MapCanvas} from './components/MapCanvas';
import {MapControls} from './components/MapControls';
import {useMapActions} from './useMapActions';

export function ExploreScreen(): ReactElement {
  const {explore} = useCore();
  const place = useRoute<RouteProp<Routes, 'Explore'>>().params?.place;
  const [isWide, setIsWide] = useState(false);
  const actions = useMapActions();

  useLayoutEffect(() => explore.open(place ?? null), [explore, place]);

  useFocusEffect(
    useCallback(() => {
      explore.resume();
      return () => explore.pause();
    }, [explore]),
  );

  return (
    <Halves
      $isSideBySide={isWide}
      onLayout={({nativeEvent: {layout}}) =>
        setIsWide(layout.width > layout.height)
      }>
      <MapHalf>
        <Caption actions={actions.all} repeat={actions.repeat} />
        <MapCanvas actions={actions.all} />
      </MapHalf>
      <ControlsHalf $isSideBySide={isWide}>
        <MapControls actions={actions} />
      </ControlsHalf>
    </Halves>
  );
}

const Halves = styled.View<{$isSideBySide: boolean}>`
  flex: 1;
  flex-direction: ${({$isSideBySide}) => ($isSideBySide ? 'row' : 'column')};
`;

const MapHalf = styled.View`
  flex: 7;
`;

const ControlsHalf = styled.View<{$isSideBySide: boolean}>`
  flex: ${({$isSideBySide}) => ($isSideBySide ? 4.5 : 3)};
`;
