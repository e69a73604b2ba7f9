import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

function RenderFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={<Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />}
      />
    </ScreenFrame>
  );
}

/** A rendering error shows a way back to Home instead of closing the app, so the outbox keeps sending. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <RenderFailure onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
