import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const MessagePatientButton = ({ patient }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, can } = useWorkspace();

  return (
    can('write', 'followUp') &&
    patient.usesApp && (
      <ToolButton
        icon="message-text"
        label={t('messaging.message')}
        onPress={() =>
          navigation.navigate('Thread', { patientId: patient.id, branchId: branch.id })
        }
      />
    )
  );
};

export default MessagePatientButton;
