import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import EmptyState from './EmptyState';

const CrashNotice = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={<Button label={t('common.retry')} onPress={resetErrorBoundary} />}
    />
  );
};

/** Keeps a fault in one screen from closing the app. */
const CrashBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>
);

export default CrashBoundary;
