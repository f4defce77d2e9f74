import { useTranslation } from 'react-i18next';
import { Banner, Column, IconButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { describeMembership } from '../describeRole';

const RoleChangeNotice = ({ onClose }) => {
  const { t } = useTranslation();
  const { membership } = useWorkspace();

  return (
    <Column padding={2}>
      <Banner
        title={t('workspaces.roleChanged.title')}
        message={t('workspaces.roleChanged.message', { role: describeMembership(membership, t) })}
        action={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      />
    </Column>
  );
};

export default RoleChangeNotice;
