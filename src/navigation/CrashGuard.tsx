import {Component, type PropsWithChildren, type ReactNode} from 'react';

import {CrashNotice} from './CrashNotice';

interface State {
  hasCrashed: boolean;
}

/** Keeps one screen's crash from taking down the app, and Monitor with it. */
export class CrashGuard extends Component<PropsWithChildren, State> {
  state: State = {hasCrashed: false};

  static getDerivedStateFromError(): State {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    return this.state.hasCrashed ? <CrashNotice /> : this.props.children;
  }
}
