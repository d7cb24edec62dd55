import { Component, type ReactNode } from 'react';

import { i18n } from '@/locales';

import { EmptyState } from './ui/EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.retry'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
