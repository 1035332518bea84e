import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Callout} from './Callout';
import {BodyText} from './Typography';

export function SafetyWords(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Callout title={t('safety.disclaimer')} text={t('safety.scope')} />
      <BodyText>{t('safety.accuracy')}</BodyText>
    </>
  );
}
