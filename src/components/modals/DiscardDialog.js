import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

/** Asks before a form closes. Its words follow the `outcome` of a write that got no reply, if there was one. */
const DiscardDialog = ({ outcome: context, ...dialog }) => {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('common.discard.title', { context })}
      message={t('common.discard.message', { context })}
      confirmLabel={t('common.discard.confirm', { context })}
      cancelLabel={t('common.discard.keep', { context })}
      {...dialog}
    />
  );
};

export default DiscardDialog;
