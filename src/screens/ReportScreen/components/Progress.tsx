import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {reportProgressAtom} from '@/atoms/guidance';
import {Card} from '@/components/Layout';
import {BodyText, StrongText, LargeText} from '@/components/Typography';
import {useSettings} from '@/hooks/useSettings';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import {distanceWords} from '@/i18n/phrases';

export function Progress(): ReactElement {
  const {t} = useTranslation();
  const {units} = useSettings();
  const progress = useVisibleAtom(reportProgressAtom);
  if (!progress) {
    return (
      <Tinted>
        <LargeText>{t('report.noFigure')}</LargeText>
      </Tinted>
    );
  }

  const {percent, remainingM} = progress;
  const remaining = t('report.remaining', {
    distance: distanceWords(remainingM, units),
  });
  const [figure, ...words] = remaining.split(' ');
  return (
    <Tinted>
      <View accessible accessibilityLabel={remaining}>
        <StrongText $size="figure" $colour="accent">
          {figure}
        </StrongText>
        <BodyText $weight="medium">{words.join(' ')}</BodyText>
      </View>
      <Track
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={t('report.bar')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}>
        <Done style={{width: `${percent}%`}} />
      </Track>
      <StrongText aria-hidden>{t('report.done', {percent})}</StrongText>
    </Tinted>
  );
}

const Tinted = styled(Card)`
  background-color: ${({theme}) => theme.colour.tint};
`;

const Track = styled.View`
  overflow: hidden;
  border-radius: 12px;
  border-width: 2px;
  border-color: ${({theme}) => theme.colour.accent};
  background-color: ${({theme}) => theme.colour.page};
`;

const Done = styled.View`
  height: 20px;
  background-color: ${({theme}) => theme.colour.accent};
`;
