import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import type {IconName} from '@/assets/icons';
import type {Action} from '@/components/Action';
import {Icon} from '@/components/Icon';
import {SwitchMark} from '@/components/SwitchMark';
import {Tappable} from '@/components/Tappable';
import {HelpText, LargeText} from '@/components/Typography';
import {useEm} from '@/hooks/useEm';

// With less room than this, the words drop below the icon.
const LEAST_TEXT_EMS = 6;

interface Props {
  icon: IconName;
  title: string;
  help: string;
  onPress: () => void;
  actions: Action[];
  /** Makes the card a switch. */
  isOn?: boolean;
}

export function HomeCard({
  icon,
  title,
  help,
  onPress,
  actions,
  isOn,
}: Props): ReactElement {
  const isSwitch = isOn !== undefined;
  return (
    <Frame
      role={isSwitch ? 'switch' : 'button'}
      label={title}
      hint={help}
      isChecked={isOn}
      onPress={onPress}
      actions={actions}>
      <Badge>
        <Icon name={icon} colour="onFill" size={30} />
      </Badge>
      <Words $basis={useEm() * LEAST_TEXT_EMS}>
        <LargeText>{title}</LargeText>
        <HelpText>{help}</HelpText>
      </Words>
      {isSwitch && <SwitchMark isOn={isOn} />}
    </Frame>
  );
}

const Frame = styled(Tappable)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  gap: 12px;
  min-height: 96px;
  padding: 12px;
  border-radius: 12px;
  border-width: 1.5px;
  border-color: ${({theme, isChecked}) => theme.colour[isChecked ? 'accent' : 'surface']};
  background-color: ${({theme, isChecked}) => theme.colour[isChecked ? 'tint' : 'surface']};
`;

const Badge = styled.View`
  padding: 13px;
  border-radius: 14px;
  background-color: ${({theme}) => theme.colour.accent};
`;

const Words = styled.View<{$basis: number}>`
  flex: 1 1 ${({$basis}) => $basis}px;
`;
