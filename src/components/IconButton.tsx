import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import styled from 'styled-components/native';

import type {IconName} from '@/assets/icons';

import {Icon} from './Icon';
import {Tappable} from './Tappable';

interface Props {
  label: string;
  icon: IconName;
  run: () => void;
  isBare?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  run,
  isBare = false,
  style,
}: Props): ReactElement {
  return (
    <Frame
      role="button"
      label={label}
      onPress={run}
      style={style}
      $isBare={isBare}>
      <Icon name={icon} size={28} colour={isBare ? 'text' : 'accent'} />
    </Frame>
  );
}

const Frame = styled(Tappable)<{$isBare: boolean}>`
  align-items: center;
  justify-content: center;
  min-width: 56px;
  min-height: 56px;
  border-radius: 8px;
  border-width: ${({$isBare}) => ($isBare ? 0 : 1.5)}px;
  border-color: ${({theme}) => theme.colour.border};
`;
