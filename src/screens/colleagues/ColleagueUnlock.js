import GuardedSignOut from '../../components/controls/GuardedSignOut';
import { useDevice } from '../../hooks/useDevice';
import { useSession } from '../../hooks/useSession';
import { confirmColleague, sendColleagueQueue, signColleagueOut } from '../../redux/colleagues';
import UnlockForm from '../signedIn/workspaces/components/UnlockForm';
import { toastGone } from './toastGone';

/** Takes the PIN or password of a colleague who waits on the lock, or signs them out. */
const ColleagueUnlock = ({ colleague, onUnlock }) => {
  const { config, showColleagues } = useSession();
  const app = { device: useDevice(), config };

  const confirm = async secret => {
    const { hasGone, error } = await confirmColleague(app, colleague, secret);
    if (hasGone) {
      toastGone(colleague);
      return showColleagues();
    }
    return error ? Promise.reject(error) : onUnlock(colleague);
  };

  const signOut = (
    <GuardedSignOut
      kind={colleague.hasPassword ? 'link' : 'secondary'}
      unfinishedSales={colleague.unfinishedSales}
      salesWithMoney={colleague.salesWithMoney}
      sendUnsent={() => sendColleagueQueue(app, colleague)}
      onSignOut={() => signColleagueOut(app, colleague).finally(showColleagues)}
    />
  );

  return colleague.hasPassword ? (
    <UnlockForm autoFocus hasPin={colleague.hasPin} onSubmit={confirm}>
      {signOut}
    </UnlockForm>
  ) : (
    signOut
  );
};

export default ColleagueUnlock;
