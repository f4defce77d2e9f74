import { useTranslation } from 'react-i18next';
import { useUnlockMutation } from '../../../../api/account';
import { useShareFileMutation } from '../../../../api/files';
import { PasswordDialog } from '../../../../components';

const DownloadDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const [checkPassword] = useUnlockMutation();
  const [share] = useShareFileMutation();

  const download = async values => {
    await checkPassword(values).unwrap();
    await share({ url: '/me/data', name: 'ambervial-data.json' }).unwrap();
  };

  return (
    <PasswordDialog
      title={t('account.download.title')}
      message={t('account.download.message')}
      submitLabel={t('account.download.confirm')}
      onSubmit={download}
      onClose={onClose}
    />
  );
};

export default DownloadDialog;
