import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {IconButton} from '@/components/IconButton';
import {ButtonRow, Stack} from '@/components/Layout';
import {BodyText, HelpText, StrongText} from '@/components/Typography';
import {useEm} from '@/hooks/useEm';
import {clauses} from '@/i18n/phrases';

// With less room than this, the buttons drop below the words.
const LEAST_TEXT_EMS = 7;

interface Props {
  title: string;
  help?: string;
  /** From least to most. */
  steps: number[];
  value: number;
  valueWords: string;
  /** At either end it gets the same value again, so that the press is still answered. */
  onChange: (value: number) => void;
}

export function Stepper({
  title,
  help,
  steps,
  value,
  valueWords,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const lower = steps.filter(step => step < value).pop() ?? value;
  const higher = steps.find(step => step > value) ?? value;
  return (
    <Stack $gap={4}>
      <ButtonRow>
        <Words
          accessible
          accessibilityLabel={clauses(title, valueWords)}
          $basis={useEm() * LEAST_TEXT_EMS}>
          <StrongText>{title}</StrongText>
          <BodyText>{valueWords}</BodyText>
        </Words>
        <ButtonRow>
          <IconButton
            icon="minus"
            label={t('settings.decrease', {name: title})}
            run={() => onChange(lower)}
          />
          <IconButton
            icon="plus"
            label={t('settings.increase', {name: title})}
            run={() => onChange(higher)}
          />
        </ButtonRow>
      </ButtonRow>
      {help ? <HelpText>{help}</HelpText> : null}
    </Stack>
  );
}

const Words = styled.View<{$basis: number}>`
  flex: 1 1 ${({$basis}) => $basis}px;
`;
