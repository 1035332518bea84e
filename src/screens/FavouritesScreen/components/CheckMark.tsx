import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {Icon} from '@/components/Icon';

export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  return (
    <Square $isChecked={isChecked}>
      {isChecked && <Icon name="tick" colour="onFill" />}
    </Square>
  );
}

const Square = styled.View<{$isChecked: boolean}>`
  align-items: center;
  justify-content: center;
  width: 32px;
  height: 32px;
  border-radius: 8px;
  border-width: 2px;
  border-color: ${({theme, $isChecked}) => theme.colour[$isChecked ? 'accent' : 'border']};
  background-color: ${({theme, $isChecked}) => theme.colour[$isChecked ? 'accent' : 'page']};
`;
