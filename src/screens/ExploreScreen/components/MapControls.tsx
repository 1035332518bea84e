import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';

import {ActionButton} from '@/components/ActionButton';
import {IconButton} from '@/components/IconButton';
import {ButtonRow, PageColumn} from '@/components/Layout';
import {LocationCallout} from '@/components/LocationCallout';
import {HelpText} from '@/components/Typography';

import type {MapActions} from '../useMapActions';

export function MapControls({actions}: {actions: MapActions}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView persistentScrollbar>
      <Controls>
        <LocationCallout />
        <ButtonRow>
          {[actions.zoom, actions.pan].map(group => (
            <Group key={group[0].label} $count={group.length}>
              {group.map(action => (
                <Key key={action.label} {...action} />
              ))}
            </Group>
          ))}
        </ButtonRow>
        <ButtonRow>
          {actions.labelled.map((action, place) => (
            // Keyed by place, so that focus stays put when "Walk the street" turns into "End the walk".
            <ActionButton key={place} {...action} />
          ))}
        </ButtonRow>
        <HelpText>{t('common.attribution')}</HelpText>
      </Controls>
    </ScrollView>
  );
}

const Controls = styled(PageColumn)`
  gap: 8px;
`;

const Group = styled.View<{$count: number}>`
  flex-grow: ${({$count}) => $count};
  flex-basis: ${({$count}) => $count * 56 - 8}px;
  flex-direction: row;
  gap: 8px;
`;

const Key = styled(IconButton)`
  flex-grow: 1;
  min-width: 48px;
`;
