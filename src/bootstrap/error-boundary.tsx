import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorScreen } from './error-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Ergslate couldn't show this screen. Your saved pieces are still on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
