import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card, Icon, IconTile, ListRow, Screen, Text } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { openWorkspace } from '../../../redux/openWorkspace';
import SignOutButton from '../account/components/SignOutButton';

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
      subtitle: `${branchId ? branches[0].name : t('common.allBranches')} · ${t(`terms.role.${role}`)}`,
    })),
  ];

  return (
    <Screen narrow title={t('workspaces.title')} action={<SignOutButton />}>
      <Text tone="muted">
        {t('workspaces.signedInAs', { name: profile.fullName, email: profile.email })}
      </Text>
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
    </Screen>
  );
};

export default WorkspacesScreen;
