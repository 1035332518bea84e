import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hushedAtom, monitorOnAtom} from '@/atoms/guidance';
import {LastMessage} from '@/components/LastMessage';
import {LocationCallout} from '@/components/LocationCallout';
import {Page} from '@/components/Page';
import {SwitchRow} from '@/components/SwitchRow';
import {Heading} from '@/components/Typography';
import {useCore} from '@/hooks/useWiring';

export function MonitorScreen(): ReactElement {
  const {t} = useTranslation();
  const {monitor} = useCore();
  const isOn = useAtomValue(monitorOnAtom);
  const isHushed = useAtomValue(hushedAtom);

  return (
    <Page>
      <SwitchRow
        title={t('monitor.title')}
        help={t('monitor.batteryWarning')}
        isOn={isOn}
        onChange={wanted => monitor.switchTo(wanted)}
      />
      <LastMessage feature="monitor" placeholder={t('monitor.noMessage')} />
      <LocationCallout needsBackground />
      {isOn && (
        <SwitchRow
          title={t('monitor.hush')}
          help={t('monitor.hushHelp')}
          isOn={isHushed}
          onChange={wanted => monitor.hush(wanted)}
        />
      )}
      <Heading>{t('monitor.lastAlert')}</Heading>
      <LastMessage
        feature="alert"
        placeholder={t('monitor.noAlert')}
        repeatLabel={t('monitor.repeatAlert')}
      />
    </Page>
  );
}
