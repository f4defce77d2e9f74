import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components';
import InviteCodeDialog from './InviteCodeDialog';
import MenuRow from './MenuRow';

/** The two ways to a new workspace, under any rows given as children. */
const JoinOrCreateCard = ({ children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card divided>
      {children}
      <MenuRow
        icon="key"
        title={t('workspaces.code.title')}
        subtitle={t('workspaces.code.hint')}
        opens={InviteCodeDialog}
      />
      <MenuRow
        icon="store-plus"
        title={t('workspaces.create.title')}
        subtitle={t('workspaces.create.hint')}
        onPress={() => navigation.navigate('CreatePharmacy')}
      />
    </Card>
  );
};

export default JoinOrCreateCard;
