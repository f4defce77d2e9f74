import { runsWholePharmacy } from '@ambervial/domain/admin/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Tabs, ToolButton } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import AuditTab from './components/AuditTab';
import BranchesTab from './components/BranchesTab';
import InviteDialog from './components/InviteDialog';
import InvitesTab from './components/InvitesTab';
import SettingsTab from './components/SettingsTab';
import StaffTab from './components/StaffTab';

const TABS = {
  settings: SettingsTab,
  branches: BranchesTab,
  staff: StaffTab,
  invites: InvitesTab,
  log: AuditTab,
};

const AdminScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { membership } = useWorkspace();
  const tabs = useOptions('admin.tab', Object.keys(TABS));
  const [tab, setTab] = useState('settings');
  const [isInviting, setInviting] = useState(false);
  const OpenTab = TABS[tab];

  return (
    <Screen
      fixed={tab !== 'settings'}
      title={t('common.section.Admin')}
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
      action={
        tab === 'branches' && runsWholePharmacy(membership) ? (
          <ToolButton
            kind="primary"
            icon="plus"
            label={t('admin.branch.add')}
            onPress={() => navigation.navigate('BranchForm')}
          />
        ) : (
          <ToolButton
            kind="primary"
            icon="account-plus"
            label={t('admin.invite.title')}
            onPress={() => setInviting(true)}
          />
        )
      }
    >
      <OpenTab />
      {isInviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Screen>
  );
};

export default AdminScreen;
