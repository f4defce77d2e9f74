import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Card, IconTile, Screen, SignOutButton, Text } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { openWorkspace } from '../../../redux/openWorkspace';
import { selectIsAtWork } from '../../../redux/slices/workspaceSlice';
import InviteBanners from './components/InviteBanners';
import JoinOrCreateCard from './components/JoinOrCreateCard';
import MenuRow from './components/MenuRow';
import { describeMembership } from './describeRole';

const WorkspacesScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { profile, membership, memberships } = useWorkspace();
  const hasLostRole = useSelector(selectIsAtWork) && !membership;

  return (
    <Screen narrow title={t('workspaces.title')} action={<SignOutButton />}>
      <Text tone="muted">
        {t('workspaces.signedInAs', { name: profile.fullName, email: profile.email })}
      </Text>
      {hasLostRole && (
        <Banner
          title={t('workspaces.roleEnded.title')}
          message={t('workspaces.roleEnded.message')}
        />
      )}
      <InviteBanners />
      <Card divided>
        <MenuRow
          isPrivate
          title={t('workspaces.personal')}
          subtitle={t('workspaces.personalHint')}
          leading={<IconTile icon="heart" tone="brand" />}
          onPress={() => dispatch(openWorkspace(null))}
        />
        {memberships.map(held => (
          <MenuRow
            key={held.id}
            title={held.tenant.name}
            subtitle={describeMembership(held, t)}
            leading={<IconTile icon="storefront" tone="info" />}
            onPress={() => dispatch(openWorkspace(held.id))}
          />
        ))}
      </Card>
      <JoinOrCreateCard />
    </Screen>
  );
};

export default WorkspacesScreen;
