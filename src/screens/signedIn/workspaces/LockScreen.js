import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, WelcomeFrame } from '../../../components';
import { IdleLockContext, NO_IDLE_LOCK } from '../../../hooks/useIdleLock';
import { useWorkspace } from '../../../hooks/useWorkspace';
import SignOutButton from '../account/components/SignOutButton';
import UnlockForm from './components/UnlockForm';

const LockScreen = ({ onUnlock }) => {
  const { t } = useTranslation();
  const { profile } = useWorkspace();
  const [secret, setSecret] = useState(profile.hasPin ? 'pin' : 'password');
  const other = secret === 'pin' ? 'password' : 'pin';

  // A dialog that this screen opens is not itself under the lock.
  return (
    <IdleLockContext value={NO_IDLE_LOCK}>
      <WelcomeFrame
        title={t('workspaces.lock.title')}
        message={t('workspaces.lock.message', { name: profile.fullName })}
      >
        <UnlockForm key={secret} secret={secret} onUnlock={onUnlock} />
        <Row wrap justify="space-between">
          {profile.hasPin && (
            <Button
              kind="link"
              label={t(`workspaces.lock.use.${other}`)}
              onPress={() => setSecret(other)}
            />
          )}
          <SignOutButton kind="link" />
        </Row>
      </WelcomeFrame>
    </IdleLockContext>
  );
};

export default LockScreen;
