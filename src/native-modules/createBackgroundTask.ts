import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
} from '@notifee/react-native';
import type {Event, Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

import type {
  BackgroundTask,
  TaskAction,
  TaskNotification,
} from '@/ports/BackgroundTask';

const CHANNEL_ID = 'guidance';
const NOTIFICATION_ID = 'guidance';
const ACTIONS: TaskAction[] = ['whereAmI', 'repeat', 'stop'];

// The location watch alone keeps an iOS app running, with no notification.
const IOS_TASK: BackgroundTask = {
  start: async () => {},
  update: async () => {},
  stop: async () => {},
  keepAwake: () => {},
  onAction: () => {},
};

/**
 * Call this as the bundle loads. It registers notifee's runner and handlers,
 * which Android may call with no screen mounted.
 */
export function createBackgroundTask(): BackgroundTask {
  return Platform.OS === 'android' ? createForegroundService() : IOS_TASK;
}

function createForegroundService(): BackgroundTask {
  const listeners: ((action: TaskAction) => void)[] = [];
  const runnerEnds: (() => void)[] = [];
  let isRunning = false;

  async function onEvent({type, detail}: Event): Promise<void> {
    const action = ACTIONS.find(id => id === detail.pressAction?.id);
    if (type === EventType.ACTION_PRESS && action) {
      listeners.forEach(listener => listener(action));
    }
  }

  function keepAwake(): void {
    if (isRunning) {
      BackgroundTimer.start();
    }
  }

  async function stop(): Promise<void> {
    isRunning = false;
    BackgroundTimer.stop();
    runnerEnds.splice(0).forEach(end => end());
    await notifee.stopForegroundService();
  }

  // The notification stays until the runner resolves. The runner can start half
  // a second late, when the task may already have stopped.
  notifee.registerForegroundService(() =>
    isRunning ? new Promise(resolve => runnerEnds.push(resolve)) : stop(),
  );
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    async start(notification) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: notification.channelName,
        // No chime or buzz over the speech.
        importance: AndroidImportance.LOW,
        vibration: false,
      });
      isRunning = true;
      try {
        await notifee.displayNotification(toNotifee(notification));
      } catch (error) {
        await stop();
        throw error;
      }
      keepAwake();
    },
    async update(notification) {
      // Displaying also starts the service, which crashes from the background.
      if (isRunning) {
        await notifee.displayNotification(toNotifee(notification));
      }
    },
    stop,
    keepAwake,
    onAction(listener) {
      listeners.push(listener);
    },
  };
}

function toNotifee({title, body, actions}: TaskNotification): Notification {
  return {
    id: NOTIFICATION_ID,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      category: AndroidCategory.NAVIGATION,
      // Android 7 has no channels.
      importance: AndroidImportance.LOW,
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: {id: 'default', launchActivity: 'default'},
      actions: actions.map(({id, label}) => ({
        title: escapeHtml(label),
        pressAction: {id},
      })),
    },
  };
}

/** Notifee reads its text as HTML, and would lose half of "Tea & <Toast>". */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
