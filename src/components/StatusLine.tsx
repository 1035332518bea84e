import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {useEm} from '@/hooks/useEm';
import {useLastMessage} from '@/hooks/useLastMessage';
import {useCore} from '@/hooks/useWiring';
import type {Feature} from '@/models/Feature';

import {IconButton} from './IconButton';
import {Card} from './Layout';
import {BodyText} from './Typography';

// With less room than this, the button drops below the words.
const LEAST_TEXT_EMS = {short: 8, long: 20};
const LONG_FROM_CHARACTERS = 90;

/** A feature's last words beside its Repeat, where they share the screen with a list or a form. */
export function StatusLine({
  feature,
  placeholder,
}: {
  feature: Feature;
  placeholder: string;
}): ReactElement {
  const {t} = useTranslation();
  const {speech} = useCore();
  const message = useLastMessage(feature);
  const isLong = (message?.length ?? 0) >= LONG_FROM_CHARACTERS;
  return (
    <Line>
      <Words
        $size={message && !isLong ? 'title' : 'body'}
        $weight={message ? 'bold' : 'regular'}
        $basis={useEm() * LEAST_TEXT_EMS[isLong ? 'long' : 'short']}>
        {message ?? placeholder}
      </Words>
      <IconButton
        icon="repeat"
        label={t('common.repeat')}
        run={() => speech.repeat(feature)}
      />
    </Line>
  );
}

const Line = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  padding: 8px 8px 8px 16px;
`;

const Words = styled(BodyText)<{$basis: number}>`
  flex-grow: 1;
  flex-basis: ${({$basis}) => $basis}px;
`;
