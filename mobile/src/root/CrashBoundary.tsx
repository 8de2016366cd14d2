import {Component, type PropsWithChildren} from 'react';
import type {CrashReporter} from '../platform';
import {EmptyState, Screen} from '../ui';

/** Reports a rendering error and offers to start the screens again. */
export class CrashBoundary extends Component<
  PropsWithChildren<{crashReporter: CrashReporter}>
> {
  override state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  override componentDidCatch(error: Error) {
    this.props.crashReporter.recordError(error);
  }

  override render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Screen edges={['top', 'bottom']}>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title="Something went wrong"
          message="Your messages are still on this phone."
          action={{
            label: 'Restart Samewhere',
            onPress: () => this.setState({hasCrashed: false}),
          }}
        />
      </Screen>
    );
  }
}
