import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import ColleaguesLock from '../colleagues/ColleaguesLock';
import SignInScreen from './SignInScreen';

/** Sign-in, or first the lock where colleagues wait on it. */
const EntranceScreen = ({ navigation }) => {
  const { colleagues, isSignInWanted } = useSession();
  const [isSigningIn, setSigningIn] = useState(isSignInWanted);
  const hasLock = colleagues.length > 0;

  return hasLock && !isSigningIn ? (
    <ColleaguesLock onSomeoneElse={() => setSigningIn(true)} />
  ) : (
    <SignInScreen
      navigation={navigation}
      onBackToLock={hasLock ? () => setSigningIn(false) : undefined}
    />
  );
};

export default EntranceScreen;
