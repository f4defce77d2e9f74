import { useSession } from '../hooks/useSession';
import { useSignOutSender } from '../hooks/useSignOutSender';
import signedOutScreens from '../screens/signedOut/screens';
import NavigationRoot from './NavigationRoot';
import ScreenStack from './ScreenStack';
import SignedInNavigator from './SignedInNavigator';
import WorkspaceProvider from './WorkspaceProvider';

const RootNavigator = () => {
  const { session } = useSession();
  useSignOutSender();

  return session ? (
    <WorkspaceProvider>
      <SignedInNavigator />
    </WorkspaceProvider>
  ) : (
    <NavigationRoot>
      <ScreenStack screens={signedOutScreens} first="SignIn" />
    </NavigationRoot>
  );
};

export default RootNavigator;
