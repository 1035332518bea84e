import {
  type ReactElement,
  type Ref,
  useId,
  useImperativeHandle,
  useRef,
} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {FONT} from '@/constant/theme';
import {useMoveFocus} from '@/hooks/useMoveFocus';

import {Stack} from './Layout';
import {BodyText, StrongText} from './Typography';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** `focus` brings both the keyboard and the screen reader to the field. */
  ref?: Ref<{focus: () => void}>;
}

export function TextField({
  label,
  error,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {scheme, colour} = useTheme();
  const moveFocus = useMoveFocus();
  const labelId = useId();
  const input = useRef<TextInput>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      input.current?.focus();
      moveFocus(input.current);
    },
  }));

  return (
    <Stack $gap={8}>
      <StrongText nativeID={labelId}>{label}</StrongText>
      <Input
        {...inputProps}
        ref={input}
        accessibilityLabel={label}
        // On Android, typed text replaces the label above.
        accessibilityLabelledBy={labelId}
        accessibilityHint={error}
        keyboardAppearance={scheme}
        cursorColor={colour.accent}
        $isWrong={Boolean(error)}
      />
      {error ? (
        <BodyText $colour="danger" $weight="medium">
          {error}
        </BodyText>
      ) : null}
    </Stack>
  );
}

const Input = styled.TextInput<{$isWrong: boolean}>`
  min-height: 56px;
  padding: 12px 16px;
  border-radius: 8px;
  border-width: ${({$isWrong}) => ($isWrong ? 3 : 1.5)}px;
  border-color: ${({theme, $isWrong}) => theme.colour[$isWrong ? 'danger' : 'border']};
  font-family: ${FONT.regular};
  font-size: ${({theme}) => theme.type.body.size}px;
  font-variant: stylistic-six;
  color: ${({theme}) => theme.colour.text};
`;
