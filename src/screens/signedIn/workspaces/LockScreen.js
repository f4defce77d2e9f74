import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnlockMutation } from '../../../api/account';
import { ConfirmButton, SignOutButton, Text, WelcomeFrame } from '../../../components';
import { IdleLockContext, NO_IDLE_LOCK } from '../../../hooks/useIdleLock';
import { useSession } from '../../../hooks/useSession';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { lockEntryOf } from '../../../redux/colleagues';
import { hideToast } from '../../../utils/toast';
import ColleagueUnlock from '../../colleagues/ColleagueUnlock';
import { lockMessage } from '../../colleagues/lockMessage';
import NamePicker from '../../colleagues/NamePicker';
import { useColleagues } from '../../colleagues/useColleagues';
import UnlockForm from './components/UnlockForm';

const OwnUnlock = ({ onUnlock }) => {
  const { hasPassword, hasPin } = useWorkspace().profile;
  const [unlock] = useUnlockMutation();

  return hasPassword ? (
    <UnlockForm hasPin={hasPin} onSubmit={secret => unlock(secret).unwrap().then(onUnlock)}>
      <SignOutButton kind="link" />
    </UnlockForm>
  ) : (
    <SignOutButton />
  );
};

const LockScreen = ({ onUnlock }) => {
  const { t } = useTranslation();
  const { session, handOver } = useSession();
  const own = { profileId: session.profileId, ...lockEntryOf(useWorkspace()) };
  const [chosenId, setChosenId] = useState();
  const { colleagues, chosen } = useColleagues(chosenId);
  const staysSignedIn = t('workspaces.lock.staysSignedIn', { name: own.name });

  const handOverTo = next => {
    hideToast();
    return handOver(next, own);
  };

  // A dialog that this screen opens is not itself under the lock.
  return (
    <IdleLockContext value={NO_IDLE_LOCK}>
      <WelcomeFrame
        title={t('workspaces.lock.title')}
        message={
          chosen
            ? lockMessage(chosen, 'workspaces.lock.waiting', t)
            : lockMessage(own, 'workspaces.lock.message', t)
        }
      >
        {colleagues.length > 0 && (
          <NamePicker
            people={[own, ...colleagues]}
            value={(chosen ?? own).profileId}
            onChange={setChosenId}
          />
        )}
        {chosen ? (
          <>
            <ColleagueUnlock key={chosenId} colleague={chosen} onUnlock={handOverTo} />
            <Text variant="secondary">{staysSignedIn}</Text>
          </>
        ) : (
          <OwnUnlock onUnlock={onUnlock} />
        )}
        {own.hasPassword && (
          <ConfirmButton
            kind="link"
            icon="account-plus"
            label={t('workspaces.lock.someoneElse')}
            title={t('workspaces.lock.handOverTitle')}
            message={staysSignedIn}
            confirmLabel={t('common.continue')}
            onConfirm={() => handOverTo(null)}
          />
        )}
      </WelcomeFrame>
    </IdleLockContext>
  );
};

export default LockScreen;
