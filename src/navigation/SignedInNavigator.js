import { shallowEqual, useSelector } from 'react-redux';
import { useWorkspace } from '../hooks/useWorkspace';
import IdleLock from '../screens/signedIn/workspaces/IdleLock';
import WorkspaceRoot from './WorkspaceRoot';

const useDestination = () => {
  const { profile, memberships, membership } = useWorkspace();
  const { chosen, membershipId, firstRun } = useSelector(state => state.workspace, shallowEqual);
  const lostMembership = membershipId && !membership;

  if (!profile.fullName || !profile.hasPassword) {
    return 'Welcome';
  }
  if (firstRun === 'asking' && memberships.length === 0) {
    return 'FirstRun';
  }
  return lostMembership || (!chosen && memberships.length > 0)
    ? 'Workspaces'
    : (membership?.id ?? 'personal');
};

const SignedInNavigator = () => {
  const destination = useDestination();

  return (
    <IdleLock isPersonal={['personal', 'Welcome', 'FirstRun'].includes(destination)}>
      <WorkspaceRoot key={destination} destination={destination} />
    </IdleLock>
  );
};

export default SignedInNavigator;
