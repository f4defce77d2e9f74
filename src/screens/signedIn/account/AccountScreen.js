import { useTranslation } from 'react-i18next';
import { Column, Panes, Screen, SignOutButton, Text } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import InviteBanners from '../workspaces/components/InviteBanners';
import DataSection from './components/DataSection';
import DetailsSection from './components/DetailsSection';
import PreferencesSection from './components/PreferencesSection';
import SecuritySection from './components/SecuritySection';
import WorkspacesSection from './components/WorkspacesSection';

/** A staff workspace is in view of colleagues and customers, so there its sections leave out all that is private. */
const AccountScreen = () => {
  const { t } = useTranslation();
  const isPersonal = !useWorkspace().membership;

  return (
    <Screen title={t('common.section.Account')} action={<SignOutButton />}>
      <InviteBanners />
      <Panes>
        <Column gap={6}>
          <DetailsSection isPersonal={isPersonal} />
          <PreferencesSection isPersonal={isPersonal} />
        </Column>
        <Column gap={6}>
          <SecuritySection />
          <WorkspacesSection />
          <DataSection isPersonal={isPersonal} />
        </Column>
      </Panes>
      {isPersonal && (
        <Text variant="secondary" align="center">
          {t('common.notMedicalAdvice')}
        </Text>
      )}
    </Screen>
  );
};

export default AccountScreen;
