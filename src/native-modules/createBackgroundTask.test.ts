import {setImmediate as settle} from 'node:timers/promises';

import notifeeLibrary, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

import type {TaskNotification} from '@/ports/BackgroundTask';

import {createBackgroundTask} from './createBackgroundTask';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));
jest.mock('react-native-background-timer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
}));

const notifee = jest.mocked(notifeeLibrary);

const monitor: TaskNotification = {
  channelName: 'Monitor and Report',
  title: 'Monitor on',
  body: 'On Alder Road',
  actions: [{id: 'repeat', label: 'Repeat'}],
};

function taskOn(os: 'android' | 'ios') {
  Platform.OS = os;
  return createBackgroundTask();
}

async function startTask() {
  const task = taskOn('android');
  await task.start(monitor);
  return task;
}

const shown = () => notifee.displayNotification.mock.lastCall?.[0];
const startRunner = () =>
  notifee.registerForegroundService.mock.calls[0][0]({});
const hasEnded = (runner: Promise<void>) =>
  Promise.race([runner.then(() => true), settle(false)]);

beforeEach(() => jest.resetAllMocks());

it('starts a location service with its buttons', async () => {
  await startTask();

  expect(shown()?.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
    actions: [{title: 'Repeat', pressAction: {id: 'repeat'}}],
  });
});

it('uses a channel that makes no sound', async () => {
  await startTask();

  expect(notifee.createChannel.mock.lastCall?.[0]).toMatchObject({
    id: shown()?.android?.channelId,
    name: 'Monitor and Report',
    importance: AndroidImportance.LOW,
  });
});

it("keeps a user's text from being read as HTML", async () => {
  await taskOn('android').start({
    ...monitor,
    title: '<b>',
    body: 'Tea & <Toast>',
  });

  expect(shown()).toMatchObject({
    title: '&lt;b&gt;',
    body: 'Tea &amp; &lt;Toast&gt;',
  });
});

it('updates the one notification in place', async () => {
  const task = await startTask();
  const id = shown()?.id;

  await task.update({...monitor, body: 'On Birch Lane'});

  expect(id).toBeDefined();
  expect(shown()).toMatchObject({id, body: 'On Birch Lane'});
});

it('does not bring the service back for an update after the stop', async () => {
  const task = await startTask();
  await task.stop();

  await task.update(monitor);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

it('keeps the runner going while the task runs', async () => {
  await startTask();

  expect(await hasEnded(startRunner())).toBe(false);
});

it('ends the runner, the service and the wake lock on stop', async () => {
  const task = await startTask();
  const runner = startRunner();

  await task.stop();

  expect(await hasEnded(runner)).toBe(true);
  expect(notifee.stopForegroundService).toHaveBeenCalled();
  expect(BackgroundTimer.stop).toHaveBeenCalled();
});

it('shuts a service that comes up with nothing running', async () => {
  taskOn('android');

  expect(await hasEnded(startRunner())).toBe(true);
  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

it('takes the wake lock at the start and again when asked', async () => {
  const task = await startTask();

  task.keepAwake();

  expect(BackgroundTimer.start).toHaveBeenCalledTimes(2);
});

it('takes no wake lock after a start that failed', async () => {
  const task = taskOn('android');
  notifee.displayNotification.mockRejectedValue(new Error('Not allowed'));
  await expect(task.start(monitor)).rejects.toThrow('Not allowed');

  task.keepAwake();

  expect(BackgroundTimer.start).not.toHaveBeenCalled();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'passes on only the buttons from %s',
  register => {
    const listener = jest.fn();
    taskOn('android').onAction(listener);
    const [send] = notifee[register].mock.calls[0];

    send({type: EventType.DELIVERED, detail: {}});
    send({type: EventType.PRESS, detail: {pressAction: {id: 'default'}}});
    send({type: EventType.ACTION_PRESS, detail: {pressAction: {id: 'stop'}}});

    expect(listener.mock.calls).toEqual([['stop']]);
  },
);

it('shows no notification on iOS', async () => {
  await taskOn('ios').start(monitor);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
