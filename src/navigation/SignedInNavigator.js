import { useSelector } from 'react-redux';
import { useWorkspace } from '../hooks/useWorkspace';
import ReminderKeeper from '../screens/signedIn/medicines/components/ReminderKeeper';
import IdleLock from '../screens/signedIn/workspaces/IdleLock';
import workspaceScreens from '../screens/signedIn/workspaces/screens';
import NavigationRoot from './NavigationRoot';
import PersonalNavigator from './PersonalNavigator';
import ScreenStack from './ScreenStack';
import StaffNavigator from './StaffNavigator';

const useDestination = () => {
  const { profile, memberships, membership } = useWorkspace();
  const { chosen, membershipId } = useSelector(state => state.workspace);
  const lostMembership = membershipId && !membership;

  if (!profile.fullName || !profile.hasPassword) {
    return 'Welcome';
  }
  return lostMembership || (!chosen && memberships.length > 0)
    ? 'Workspaces'
    : (membership?.id ?? 'personal');
};

const SignedInNavigator = () => {
  const destination = useDestination();
  const WorkspaceNavigator = destination === 'personal' ? PersonalNavigator : StaffNavigator;

  return (
    <IdleLock covers={!['personal', 'Welcome'].includes(destination)}>
      <NavigationRoot key={destination}>
        {workspaceScreens[destination] ? (
          <ScreenStack screens={workspaceScreens} first={destination} />
        ) : (
          <WorkspaceNavigator />
        )}
        <ReminderKeeper />
      </NavigationRoot>
    </IdleLock>
  );
};

export default SignedInNavigator;
