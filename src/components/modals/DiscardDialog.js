import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

const DiscardDialog = props => {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      {...props}
    />
  );
};

export default DiscardDialog;
