import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../../components';
import MenuRow from '../../workspaces/components/MenuRow';
import DeleteAccountDialog from './DeleteAccountDialog';
import DownloadDialog from './DownloadDialog';

const DataSection = ({ isPersonal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('account.data')}>
      <Card divided>
        {isPersonal && (
          <MenuRow
            icon="link-variant"
            title={t('patients.own.title')}
            subtitle={t('patients.own.menuHint')}
            onPress={() => navigation.navigate('PharmacyRecords')}
          />
        )}
        <MenuRow
          icon="shield-lock"
          title={t('account.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {isPersonal && (
          <MenuRow icon="download" title={t('account.download.title')} opens={DownloadDialog} />
        )}
        <MenuRow
          icon="delete-forever"
          tone="danger"
          title={t('account.deletion.title')}
          opens={DeleteAccountDialog}
        />
      </Card>
    </Section>
  );
};

export default DataSection;
