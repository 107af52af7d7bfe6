import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { ErrorState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces children that threw while rendering with an error state. React logs the error. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen title="" isInset>
        <ErrorState
          help={i18n.t('crashHelp')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
