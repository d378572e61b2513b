import { Component } from 'react';
import { useRestartApp } from '../../hooks/startup';
import { useTranslation } from '../../hooks/translation';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';

function RenderErrorScreen() {
  const { t } = useTranslation();
  const restartApp = useRestartApp();
  return (
    <Screen>
      <ErrorState
        title={t('startup.renderError.title')}
        fallbackKey="startup.renderError.message"
        onRetry={restartApp}
      />
    </Screen>
  );
}

/** Replaces `children` with a screen that offers Retry when rendering throws. React logs the error. */
export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? <RenderErrorScreen /> : this.props.children;
  }
}
