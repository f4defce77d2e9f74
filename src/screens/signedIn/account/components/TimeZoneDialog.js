import { useTranslation } from 'react-i18next';
import { Field, Text } from '../../../../components';
import TimeZoneInput from '../../workspaces/components/TimeZoneInput';
import ProfileDialog from './ProfileDialog';

const TimeZoneDialog = ({ onClose }) => {
  const { t } = useTranslation();

  return (
    <ProfileDialog title={t('account.yourTimeZone')} fields={['timeZone']} onClose={onClose}>
      <Text>{t('account.timeZoneHint')}</Text>
      <Field as={TimeZoneInput} name="timeZone" />
    </ProfileDialog>
  );
};

export default TimeZoneDialog;
