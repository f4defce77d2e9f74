import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../../components';
import { useIsVisible } from '../../../../../hooks/useIsVisible';
import { useOnline } from '../../../../../hooks/useOnline';

/**
 * Holds what a person shares. Each read is shown to them as a look, so nothing is read under the idle lock. Offline,
 * the tablet would not learn that the sharing has ended, so nothing is kept.
 */
const SharedContent = ({ children }) => {
  const { t } = useTranslation();
  const isVisible = useIsVisible();

  return useOnline() ? (
    isVisible && children
  ) : (
    <EmptyState icon="cloud-off-outline" tone="caution" title={t('sharing.record.offline')} />
  );
};

export default SharedContent;
