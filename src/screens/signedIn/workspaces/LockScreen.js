import { useTranslation } from 'react-i18next';
import { SignOutButton, WelcomeFrame } from '../../../components';
import { IdleLockContext, NO_IDLE_LOCK } from '../../../hooks/useIdleLock';
import { useWorkspace } from '../../../hooks/useWorkspace';
import UnlockForm from './components/UnlockForm';

const LockScreen = ({ onUnlock }) => {
  const { t } = useTranslation();
  const { fullName, hasPassword } = useWorkspace().profile;

  // A dialog that this screen opens is not itself under the lock.
  return (
    <IdleLockContext value={NO_IDLE_LOCK}>
      <WelcomeFrame
        title={t('workspaces.lock.title')}
        message={t(hasPassword ? 'workspaces.lock.message' : 'workspaces.lock.noPassword', {
          name: fullName,
        })}
      >
        {hasPassword ? (
          <UnlockForm onUnlock={onUnlock}>
            <SignOutButton kind="link" />
          </UnlockForm>
        ) : (
          <SignOutButton />
        )}
      </WelcomeFrame>
    </IdleLockContext>
  );
};

export default LockScreen;
