import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../../components';
import { useOpenSection } from '../../../../hooks/useOpenSection';

/** Leads staff to the order or the record that a thread is about. */
const SubjectButton = ({ thread: { orderId, patientId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();

  if (orderId) {
    return (
      <ToolButton
        icon="shopping"
        label={t('messaging.viewOrder')}
        onPress={() => navigation.navigate('QueuedOrder', { id: orderId })}
      />
    );
  }
  return (
    patientId && (
      <ToolButton
        icon="account-heart"
        label={t('messaging.viewRecord')}
        onPress={() => openSection('Patients', { openId: patientId })}
      />
    )
  );
};

export default SubjectButton;
