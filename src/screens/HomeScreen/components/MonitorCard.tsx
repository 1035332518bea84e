import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hushedAtom, monitorOnAtom} from '@/atoms/guidance';
import {ActionButton} from '@/components/ActionButton';
import {StatusLine} from '@/components/StatusLine';
import {useLastMessage} from '@/hooks/useLastMessage';
import {useCore} from '@/hooks/useWiring';

import {HomeCard} from './HomeCard';

export function MonitorCard(): ReactElement {
  const {t} = useTranslation();
  const {monitor, speech} = useCore();
  const {navigate} = useNavigation();
  const isOn = useAtomValue(monitorOnAtom);
  const helpWhileOn = t(
    useAtomValue(hushedAtom) ? 'monitor.hushed' : 'monitor.batteryWarning',
  );
  // The message stays after Monitor stops, because it may say why.
  const hasSpoken = useLastMessage('monitor') !== undefined;
  const toggle = {
    label: t(isOn ? 'home.monitorOff' : 'home.monitorOn'),
    run: () => monitor.switchTo(!isOn),
  };
  const open = {label: t('home.openMonitor'), run: () => navigate('Monitor')};

  return (
    <>
      <HomeCard
        icon="speaker"
        title={t('monitor.title')}
        help={isOn ? helpWhileOn : t('home.monitorHelp')}
        isOn={isOn}
        onPress={toggle.run}
        actions={[
          toggle,
          {label: t('common.repeat'), run: () => speech.repeat('monitor')},
          open,
        ]}
      />
      {hasSpoken && (
        <>
          <StatusLine feature="monitor" placeholder={t('monitor.noMessage')} />
          <ActionButton {...open} />
        </>
      )}
    </>
  );
}
