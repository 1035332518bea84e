import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {lastStopPassedAtom} from '@/atoms/guidance';
import {ActionButton} from '@/components/ActionButton';
import {LastMessage} from '@/components/LastMessage';
import {LocationCallout} from '@/components/LocationCallout';
import {Page} from '@/components/Page';
import {BodyText} from '@/components/Typography';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import {useCore} from '@/hooks/useWiring';

import {Progress} from './Progress';

export function Trip({children: heading}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const {report} = useCore();
  const lastStop = useVisibleAtom(lastStopPassedAtom);
  return (
    <Page>
      {heading}
      <Progress />
      {lastStop ? (
        <BodyText $weight="medium">
          {t('report.lastStop', {stop: lastStop})}
        </BodyText>
      ) : null}
      <LastMessage feature="report" placeholder={t('report.noFigure')} />
      <LocationCallout needsBackground />
      <ActionButton
        emphasis="danger"
        label={t('report.stop')}
        run={() => report.stop()}
      />
    </Page>
  );
}
