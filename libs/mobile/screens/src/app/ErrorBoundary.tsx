import type { TFunction } from '@liasse/core';
import { EmptyState, Screen } from '@liasse/ui';
import { Component, type ReactElement, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasFailed: false }));
  }
}

export function CrashScreen({ t, onRetry }: { t: TFunction; onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="triangle-alert"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
