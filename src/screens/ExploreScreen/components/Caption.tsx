import {atom, useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {isWalkingStreetAtom, mapViewAtom} from '@/atoms/map';
import {type Action, asCustomActions} from '@/components/Action';
import {IconButton} from '@/components/IconButton';
import {StrongText} from '@/components/Typography';
import {GUTTER} from '@/constant/theme';
import {useEm, useProminentSize} from '@/hooks/useEm';
import {useLastMessage} from '@/hooks/useLastMessage';

import type {IconAction} from '../useMapActions';

// The height does not follow the words, or the map would shift under the finger. Longer words scroll.
const HEIGHT_EMS = {exploring: 4.4, walking: 9};
const CENTRED = {flexGrow: 1, justifyContent: 'center'} as const;
// More than this does not fit two lines of large text.
const LARGE_UP_TO_CHARACTERS = 40;

const isRemoteAtom = atom(get => get(mapViewAtom).isRemote);

/** The last words, above the map where the hand does not cover them. */
export function Caption({
  actions,
  repeat,
}: {
  actions: Action[];
  repeat: IconAction;
}): ReactElement {
  const {t} = useTranslation();
  const words = useLastMessage('explore') ?? t('explore.invitation');
  const prominentSize = useProminentSize();
  const height =
    useEm() *
    HEIGHT_EMS[useAtomValue(isWalkingStreetAtom) ? 'walking' : 'exploring'];

  return (
    <>
      {useAtomValue(isRemoteAtom) && (
        <Banner $size="small">{t('explore.searchedArea')}</Banner>
      )}
      <Bar $height={height}>
        <Scroller persistentScrollbar contentContainerStyle={CENTRED}>
          {/* The map passes rotor gestures on as touches, so its actions are here too. */}
          <View
            accessible
            accessibilityRole="text"
            accessibilityLabel={words}
            {...asCustomActions(actions)}>
            <StrongText
              $size={
                words.length <= LARGE_UP_TO_CHARACTERS ? prominentSize : 'body'
              }>
              {words}
            </StrongText>
          </View>
        </Scroller>
        <IconButton {...repeat} />
      </Bar>
    </>
  );
}

const Banner = styled(StrongText)`
  flex-shrink: 0;
  padding: 2px ${GUTTER}px;
  background-color: ${({theme}) => theme.colour.notice};
`;

const Bar = styled.View<{$height: number}>`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  height: ${({$height}) => $height}px;
  max-height: 36%;
  padding: 0 12px 0 ${GUTTER}px;
  background-color: ${({theme}) => theme.colour.tint};
`;

const Scroller = styled.ScrollView`
  flex: 1;
  align-self: stretch;
`;
