import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen chrome="none">
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Avens hit a problem. Everything you saved is still here."
          action={{ label: 'Reopen Avens', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
