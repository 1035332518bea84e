import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useProminentSize} from '@/hooks/useEm';
import {useLastMessage} from '@/hooks/useLastMessage';
import {useCore} from '@/hooks/useWiring';
import type {Feature} from '@/models/Feature';

import {ActionButton} from './ActionButton';
import {Card} from './Layout';
import {BodyText, StrongText} from './Typography';

interface Props {
  feature: Feature;
  /** Shown until there is a message. */
  placeholder: string;
  repeatLabel?: string;
}

/** A feature's last words with its Repeat, where those words are the point of the screen. */
export function LastMessage({
  feature,
  placeholder,
  repeatLabel,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {speech} = useCore();
  const message = useLastMessage(feature);
  const size = useProminentSize();
  return (
    <Card>
      {message ? (
        <StrongText $size={size}>{message}</StrongText>
      ) : (
        <BodyText $colour="textMuted">{placeholder}</BodyText>
      )}
      <ActionButton
        icon="repeat"
        label={repeatLabel ?? t('common.repeat')}
        run={() => speech.repeat(feature)}
      />
    </Card>
  );
}
