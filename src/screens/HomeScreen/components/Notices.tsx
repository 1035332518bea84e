import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {noticesAtom, voiceFailedAtom} from '@/atoms/speech';
import {Callout} from '@/components/Callout';
import {useCore} from '@/hooks/useWiring';

export function Notices(): ReactElement {
  const {t} = useTranslation();
  const {speech} = useCore();
  const notices = useAtomValue(noticesAtom);
  const hasVoiceFailed = useAtomValue(voiceFailedAtom);
  return (
    <>
      {hasVoiceFailed && <Callout text={t('app.voiceFailed')} />}
      {notices.length > 0 && (
        <Callout
          text={notices.join('\n\n')}
          action={{label: t('app.dismiss'), run: () => speech.dismissNotices()}}
        />
      )}
    </>
  );
}
