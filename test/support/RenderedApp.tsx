import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';

import type {Wiring} from '@/hooks/useWiring';
import {VoiceOverSurface} from '@/native-modules/finger';

import App from '../../App';
import {type Point, at} from '../towns/TownPlan';
import {CANVAS, Driver, type Setup} from './Driver';

const TICK_MS = 250;
// Long enough for a sheet to close, a screen to arrive and focus to settle.
const SETTLE_SECONDS = 2;

interface AppSetup extends Setup {
  Surface?: Wiring['Surface'];
  isFreshInstall?: boolean;
}

/** The whole app rendered on a fake phone. The screens' timers run in step with the core's clock. */
class RenderedApp extends Driver {
  /** What the screen reader's focus was moved to, oldest first. */
  readonly focused: string[] = [];
  renders = 0;

  async wait(seconds = 0) {
    let leftMs = seconds * 1000;
    do {
      const ms = Math.min(leftMs, TICK_MS);
      await act(async () => {
        await this.clock.advance(ms);
        jest.advanceTimersByTime(ms);
      });
      leftMs -= ms;
    } while (leftMs > 0);
  }

  async do(action: () => unknown, seconds = 0) {
    await act(async () => {
      action();
    });
    await this.wait(seconds);
  }

  async tap(...labels: (string | RegExp)[]) {
    for (const label of labels) {
      await this.do(() => fireEvent.press(screen.getByLabelText(label)));
      await this.settle();
    }
  }

  async useAction(label: string | RegExp, actionName: string) {
    const control = screen.getByLabelText(label);
    expect(control.props.accessibilityActions).toContainEqual({
      name: actionName,
      label: actionName,
    });
    await this.do(() =>
      fireEvent(control, 'accessibilityAction', {nativeEvent: {actionName}}),
    );
    await this.settle();
  }

  async type(label: string, text: string) {
    await this.do(() =>
      fireEvent.changeText(screen.getByLabelText(label), text),
    );
  }

  async saved(...favourite: Parameters<Driver['save']>) {
    await this.do(() => this.save(...favourite));
  }

  /** Reports a fix here every second from now on. */
  async keepStanding(point: Point, details = {}) {
    const report = () => {
      this.phone.beAt(at(...point), details);
      this.clock.after(1000, report);
    };
    await this.do(report);
  }

  async settle() {
    const map = screen.queryByLabelText('Map');
    await this.do(
      () =>
        map &&
        fireEvent(map.parent!, 'layout', {nativeEvent: {layout: CANVAS}}),
      SETTLE_SECONDS,
    );
  }
}

export async function renderApp({
  Surface = VoiceOverSurface,
  isFreshInstall,
  ...setup
}: AppSetup = {}) {
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  const app = new RenderedApp(setup);
  if (!isFreshInstall) {
    app.core.settings.remember('disclaimerAccepted');
  }
  const noteFocus = ({props}: any) =>
    app.focused.push(props.accessibilityLabel ?? props.children);
  render(
    <Profiler id="app" onRender={() => app.renders++}>
      <App core={app.core} Surface={Surface} moveFocus={noteFocus} />
    </Profiler>,
  );
  await app.settle();
  return app;
}

export async function renderAgain(app: Driver, setup: AppSetup = {}) {
  screen.unmount();
  return renderApp({...app.nextLaunch(), isFreshInstall: true, ...setup});
}
