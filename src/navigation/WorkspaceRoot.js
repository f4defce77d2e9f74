import { Skeleton } from '../components';
import { useWorkspace } from '../hooks/useWorkspace';
import ReminderKeeper from '../screens/signedIn/medicines/components/ReminderKeeper';
import RoleChangeNotice from '../screens/signedIn/workspaces/components/RoleChangeNotice';
import workspaceScreens from '../screens/signedIn/workspaces/screens';
import NavigationRoot from './NavigationRoot';
import PersonalNavigator from './PersonalNavigator';
import ScreenStack from './ScreenStack';
import StaffNavigator from './StaffNavigator';
import { useRoleChange } from './useRoleChange';

/** The screens of one `destination`: 'personal', a membership's id, or a screen that comes before a workspace. */
const WorkspaceRoot = ({ destination }) => {
  const membership = useWorkspace().memberships.find(({ id }) => id === destination);
  const role = useRoleChange(membership);
  const WorkspaceNavigator = membership ? StaffNavigator : PersonalNavigator;

  if (role.isReopening) {
    return <Skeleton />;
  }
  return (
    <NavigationRoot>
      {workspaceScreens[destination] ? (
        <ScreenStack screens={workspaceScreens} first={destination} />
      ) : (
        <WorkspaceNavigator />
      )}
      {role.hasChanged && <RoleChangeNotice onClose={role.dismiss} />}
      <ReminderKeeper />
    </NavigationRoot>
  );
};

export default WorkspaceRoot;
