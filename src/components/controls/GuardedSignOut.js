import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../utils/toast';
import ConfirmDialog from '../modals/ConfirmDialog';
import Button from './Button';

/**
 * Signs one person out. `sendUnsent` first sends their offline queue and gives what is left. It asks before any of
 * that is lost, or money is left off the books.
 */
const GuardedSignOut = ({ kind, unfinishedSales, salesWithMoney, sendUnsent, onSignOut }) => {
  const { t } = useTranslation();
  const [warnings, setWarnings] = useState([]);

  const signOut = async () => {
    await onSignOut();
    if (unfinishedSales > 0) {
      toast(t('pos.signOut.kept', { count: unfinishedSales }));
    }
  };

  const trySignOut = async () => {
    const unsent = await sendUnsent();
    const found = [
      unsent.length > 0 && t('auth.unsent.message', { count: unsent.length }),
      salesWithMoney > 0 && t('pos.signOut.withMoney', { count: salesWithMoney }),
    ].filter(Boolean);
    return found.length > 0 ? setWarnings(found) : signOut();
  };

  return (
    <>
      <Button kind={kind} icon="logout" label={t('auth.signOut')} onPress={trySignOut} />
      {warnings.length > 0 && (
        <ConfirmDialog
          title={t('auth.unsent.title')}
          message={warnings.join('\n\n')}
          confirmLabel={t('auth.unsent.confirm')}
          cancelLabel={t('auth.unsent.stay')}
          onConfirm={signOut}
          onClose={() => setWarnings([])}
        />
      )}
    </>
  );
};

export default GuardedSignOut;
