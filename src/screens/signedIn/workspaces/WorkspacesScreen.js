import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card, Icon, IconTile, ListRow, Screen, Text } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { openWorkspace } from '../../../redux/openWorkspace';
import SignOutButton from '../account/components/SignOutButton';
import InviteBanners from './components/InviteBanners';
import JoinOrCreateCard from './components/JoinOrCreateCard';
import { describeRole } from './describeRole';

const WorkspacesScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { profile, memberships } = useWorkspace();

  const workspaces = [
    {
      id: null,
      icon: 'favorite',
      tone: 'brand',
      title: t('workspaces.personal'),
      subtitle: t('workspaces.personalHint'),
    },
    ...memberships.map(({ id, tenant, branchId, branches, role }) => ({
      id,
      icon: 'storefront',
      tone: 'info',
      title: tenant.name,
      subtitle: describeRole({ role, branchName: branchId && branches[0].name }, t),
    })),
  ];

  return (
    <Screen narrow title={t('workspaces.title')} action={<SignOutButton />}>
      <Text tone="muted">
        {t('workspaces.signedInAs', { name: profile.fullName, email: profile.email })}
      </Text>
      <InviteBanners />
      <Card divided>
        {workspaces.map(({ id, icon, tone, title, subtitle }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={<Icon name="chevron-right" tone="muted" />}
            onPress={() => dispatch(openWorkspace(id))}
          />
        ))}
      </Card>
      <JoinOrCreateCard />
    </Screen>
  );
};

export default WorkspacesScreen;
