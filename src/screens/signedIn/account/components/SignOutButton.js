import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, ConfirmDialog } from '../../../../components';
import { useSession } from '../../../../hooks/useSession';
import { sendQueue } from '../../../../redux/queueActions';

/** Sends what waits in the offline queue first, and asks before any of it is lost. */
const SignOutButton = ({ kind = 'secondary' }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { signOut } = useSession();
  const [unsent, setUnsent] = useState(0);

  const trySignOut = async () => {
    const left = await dispatch(sendQueue());
    return left.length > 0 ? setUnsent(left.length) : signOut();
  };

  return (
    <>
      <Button kind={kind} icon="logout" label={t('auth.signOut')} onPress={trySignOut} />
      {unsent > 0 && (
        <ConfirmDialog
          title={t('auth.unsent.title')}
          message={t('auth.unsent.message', { count: unsent })}
          confirmLabel={t('auth.unsent.confirm')}
          cancelLabel={t('auth.unsent.stay')}
          onConfirm={signOut}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
};

export default SignOutButton;
