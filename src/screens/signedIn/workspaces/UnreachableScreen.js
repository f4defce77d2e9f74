import { useTranslation } from 'react-i18next';
import { Button, SignOutButton, WelcomeFrame } from '../../../components';

/** For someone who is signed in, but whose account cannot be loaded. */
const UnreachableScreen = ({ query }) => {
  const { t } = useTranslation();

  return (
    <WelcomeFrame title={t('workspaces.unreachable')} message={query.error.message}>
      <Button large label={t('common.retry')} onPress={query.refetch} />
      <SignOutButton kind="link" />
    </WelcomeFrame>
  );
};

export default UnreachableScreen;
