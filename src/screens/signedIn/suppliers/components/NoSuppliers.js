import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';

const NoSuppliers = ({ q, archived }) => {
  const { t } = useTranslation();
  const context = archived ? 'archived' : undefined;

  return (
    <EmptyState
      icon="storefront"
      title={q ? t('common.noMatch') : t('suppliers.empty', { context })}
      message={t('suppliers.emptyHint', { context })}
    />
  );
};

export default NoSuppliers;
