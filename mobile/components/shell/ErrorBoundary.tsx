import { Component, type PropsWithChildren } from 'react';

import { FailureScreen } from './FailureScreen';

/** The services live outside React, so autosave and sync carry on behind this and the screens can simply start again. */
export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your work is kept on this device."
        action={{ label: 'Back to Audits', onPress: () => this.setState({ failed: false }) }}
      />
    );
  }
}
