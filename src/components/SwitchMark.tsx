import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {Icon} from './Icon';

/** The picture of a switch. The row around it is the control. */
export function SwitchMark({isOn}: {isOn: boolean}): ReactElement {
  return (
    <Track $isOn={isOn}>
      <Thumb $isOn={isOn}>{isOn && <Icon name="tick" size={16} />}</Thumb>
    </Track>
  );
}

const Track = styled.View<{$isOn: boolean}>`
  align-items: ${({$isOn}) => ($isOn ? 'flex-end' : 'flex-start')};
  width: 56px;
  padding: 3px;
  border-radius: 17px;
  border-width: 2px;
  border-color: ${({theme, $isOn}) => theme.colour[$isOn ? 'accent' : 'border']};
  background-color: ${({theme, $isOn}) => theme.colour[$isOn ? 'accent' : 'page']};
`;

const Thumb = styled.View<{$isOn: boolean}>`
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({theme, $isOn}) => theme.colour[$isOn ? 'onFill' : 'border']};
`;
