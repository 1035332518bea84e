import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Icon} from '@/components/Icon';
import {Page} from '@/components/Page';
import {SafetyWords} from '@/components/SafetyWords';
import {BodyText, Heading, HelpText, LargeText} from '@/components/Typography';
import {useCore} from '@/hooks/useWiring';

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const {appVersion} = useCore();
  return (
    <Page>
      <Identity>
        <Icon name="mark" size={64} />
        <LargeText>{t('app.name')}</LargeText>
        <HelpText>{t('settings.version', {version: appVersion})}</HelpText>
      </Identity>
      <Heading>{t('safety.title')}</Heading>
      <SafetyWords />
      <Heading>{t('settings.credits')}</Heading>
      <BodyText>{t('common.attribution')}</BodyText>
      <HelpText>{t('settings.dataLicence')}</HelpText>
      <HelpText>{t('settings.fontLicence')}</HelpText>
    </Page>
  );
}

const Identity = styled.View`
  align-items: center;
  gap: 4px;
`;
