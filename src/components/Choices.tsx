import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {Icon} from './Icon';
import {ButtonRow, Stack} from './Layout';
import {Tappable} from './Tappable';
import {BodyText, StrongText} from './Typography';

interface Props<Value> {
  title: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function Choices<Value extends string | number>({
  title,
  values,
  labelOf,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  return (
    <Stack $gap={8}>
      <StrongText>{title}</StrongText>
      <ButtonRow accessibilityRole="radiogroup">
        {values.map(value => (
          <Choice
            key={value}
            role="radio"
            label={labelOf(value)}
            hint={title}
            isChecked={value === chosen}
            onPress={() => onChoose(value)}>
            {value === chosen && <Icon name="tick" size={20} />}
            <BodyText
              $weight="medium"
              $colour={value === chosen ? 'accent' : 'text'}>
              {labelOf(value)}
            </BodyText>
          </Choice>
        ))}
      </ButtonRow>
    </Stack>
  );
}

const Choice = styled(Tappable)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  max-width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border-radius: 14px;
  border-width: 1.5px;
  border-color: ${({theme, isChecked}) => theme.colour[isChecked ? 'accent' : 'border']};
  background-color: ${({theme, isChecked}) => theme.colour[isChecked ? 'tint' : 'page']};
`;
