import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

function RenderFailure({ onRetry }) {
  const { t } = useTranslation();
  return <FailureScreen title={t('common.crashTitle')} message={t('common.crashMessage')} onRetry={onRetry} />;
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
