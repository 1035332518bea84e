import {t} from '@/i18n';
import type {TaskNotification} from '@/ports/BackgroundTask';

import {type GuideName, guideWords} from './Guide';

export function notificationFor(
  guides: GuideName[],
  hasVoiceFailed: boolean,
): TaskNotification {
  return {
    channelName: t('guidance.channel'),
    title: t('guidance.running', {guides: guideWords(guides)}),
    body: t(hasVoiceFailed ? 'app.voiceFailed' : 'guidance.runningBody'),
    actions: [
      {id: 'whereAmI', label: t('guidance.whereAmI')},
      {id: 'repeat', label: t('common.repeat')},
      {id: 'stop', label: t('guidance.stop')},
    ],
  };
}
