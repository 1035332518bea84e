import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Choices} from '@/components/Choices';
import {Page} from '@/components/Page';
import {StatusLine} from '@/components/StatusLine';
import {SwitchRow} from '@/components/SwitchRow';
import {useSettings} from '@/hooks/useSettings';
import {useCore} from '@/hooks/useWiring';
import {settingsSchema} from '@/models/Settings';

import {DataRows} from './components/DataRows';
import {DistanceStepper} from './components/DistanceStepper';
import {SettingsGroup} from './components/SettingsGroup';
import {Stepper} from './components/Stepper';

const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
const MONITOR_INTERVALS_M = [10, 15, 25, 50, 75, 100, 150, 200];
const ALERT_DISTANCES_M = [20, 30, 50, 75, 100, 150, 200, 300, 500, 750, 1000];

export function PreferencesScreen(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useCore();
  const current = useSettings();

  return (
    <Page>
      <StatusLine feature="settings" placeholder={t('settings.invitation')} />
      <SettingsGroup title={t('settings.speech')}>
        <Choices
          title={t('settings.units')}
          values={settingsSchema.shape.units.options}
          labelOf={units => t(`settings.${units}`)}
          chosen={current.units}
          onChoose={units => settings.change('units', units)}
        />
        <Stepper
          title={t('settings.speechRate')}
          help={t('settings.speechRateHelp')}
          steps={SPEECH_RATES}
          value={current.speechRate}
          valueWords={t('settings.rate', {
            percent: Math.round(current.speechRate * 100),
          })}
          onChange={rate => settings.changeSpeechRate(rate)}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.walking')}>
        <DistanceStepper
          name="monitorIntervalM"
          title={t('settings.monitorInterval')}
          steps={MONITOR_INTERVALS_M}
        />
        <DistanceStepper
          name="defaultAlertM"
          title={t('settings.defaultAlert')}
          steps={ALERT_DISTANCES_M}
        />
        <SwitchRow
          title={t('settings.junctions')}
          help={t('settings.junctionsHelp')}
          isOn={current.announceJunctions}
          onChange={isOn => settings.change('announceJunctions', isOn)}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.display')}>
        <Choices
          title={t('settings.theme')}
          values={settingsSchema.shape.theme.options}
          labelOf={theme => t(`settings.${theme}`)}
          chosen={current.theme}
          onChoose={theme => settings.change('theme', theme)}
        />
        <SwitchRow
          title={t('settings.headingUp')}
          help={t('settings.headingUpHelp')}
          isOn={current.headingUp}
          onChange={isOn => settings.change('headingUp', isOn)}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.data')}>
        <DataRows />
      </SettingsGroup>
    </Page>
  );
}
