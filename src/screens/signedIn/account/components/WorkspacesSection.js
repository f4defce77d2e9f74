import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { workspaceLeft } from '../../../../redux/slices/workspaceSlice';
import JoinOrCreateCard from '../../workspaces/components/JoinOrCreateCard';
import MenuRow from '../../workspaces/components/MenuRow';

const WorkspacesSection = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { memberships, tenant } = useWorkspace();

  return (
    <Section title={t('account.work')}>
      <JoinOrCreateCard>
        {memberships.length > 0 && (
          <MenuRow
            icon="swap-horizontal"
            title={t('workspaces.switch')}
            subtitle={tenant?.name ?? t('workspaces.personal')}
            onPress={() => dispatch(workspaceLeft())}
          />
        )}
      </JoinOrCreateCard>
    </Section>
  );
};

export default WorkspacesSection;
