import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from '../components/EmptyState.js';
import { Screen } from '../components/Screen.js';
import { translate } from '../i18n/index.js';

/** The fallback of the app's outermost error boundary. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon={TriangleAlert}
        tone="negative"
        title={translate('shell.crash.title')}
        message={translate('shell.crash.message')}
        actionLabel={translate('common.retry')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}
