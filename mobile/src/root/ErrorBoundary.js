import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { EmptyState } from '../components/EmptyState.js';
import { Screen } from '../components/Screen.js';
import { translate } from '../i18n/index.js';

/** Replaces `children` with a retry screen after a render error, and calls `onError`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen hasBottomInset>
        <EmptyState
          icon={TriangleAlert}
          tone="negative"
          title={translate('shell.crash.title')}
          message={translate('shell.crash.message')}
          actionLabel={translate('common.retry')}
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
