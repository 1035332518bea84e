import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {areaProgressAtom} from '@/atoms/saved';
import {asCustomActions} from '@/components/Action';
import {ActionButton} from '@/components/ActionButton';
import {Icon} from '@/components/Icon';
import {ButtonRow, Ruled, Stack} from '@/components/Layout';
import {
  BodyText,
  HelpText,
  StrongText,
  LeadText,
} from '@/components/Typography';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import {useCore} from '@/hooks/useWiring';
import {dateWords, sentences, sizeWords} from '@/i18n/phrases';
import type {OfflineArea} from '@/models/OfflineArea';

import {useAreaActions} from '../useAreaActions';

export function AreaCard({area}: {area: OfflineArea}): ReactElement {
  const {t} = useTranslation();
  const {colour} = useTheme();
  const name = useCore().areas.nameOf(area);
  const received = useVisibleAtom(areaProgressAtom)[area.id];
  const status = received === undefined ? area.status : 'downloading';
  const actions = useAreaActions(area, status === 'downloading');

  const progress =
    status === 'downloading' &&
    (received
      ? t('areas.received', {size: sizeWords(received)})
      : t('areas.waiting'));
  const copy =
    area.status === 'ready' &&
    t('areas.downloadedOn', {
      size: sizeWords(area.bytes),
      date: dateWords(area.downloadedAt),
    });
  const failure =
    status !== 'downloading' &&
    area.failure &&
    sentences(
      copy && t('areas.refreshFailed'),
      t(`areas.failure.${area.failure}`),
    );

  return (
    <Frame>
      <Stack
        $gap={4}
        accessible
        accessibilityLabel={sentences(
          name,
          t(`areas.status.${status}`),
          progress,
          copy,
          failure,
        )}
        {...asCustomActions(actions)}>
        <LeadText>{name}</LeadText>
        <Status>
          {status === 'downloading' && (
            <ActivityIndicator aria-hidden color={colour.accent} />
          )}
          {status === 'ready' && <Icon name="tick" />}
          <StrongText $colour={status === 'failed' ? 'danger' : 'accent'}>
            {t(`areas.status.${status}`)}
          </StrongText>
        </Status>
        {progress ? <HelpText>{progress}</HelpText> : null}
        {copy ? <HelpText>{copy}</HelpText> : null}
        {failure ? <BodyText>{failure}</BodyText> : null}
      </Stack>
      <ButtonRow>
        {actions.map((action, place) => (
          // Keyed by place, so that focus stays put when Refresh turns into Cancel.
          <ActionButton
            key={place}
            {...action}
            fullLabel={t('areas.actionOn', {action: action.label, area: name})}
          />
        ))}
      </ButtonRow>
    </Frame>
  );
}

const Frame = styled(Ruled)`
  gap: 12px;
  padding: 16px 0;
`;

const Status = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;
