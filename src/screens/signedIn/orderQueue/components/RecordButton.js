import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../../components';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const RecordButton = ({ order: { patientId } }) => {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const { can } = useWorkspace();

  return (
    can('read', 'patients') &&
    patientId && (
      <ToolButton
        icon="account-heart"
        label={t('orderQueue.record')}
        onPress={() => openSection('Patients', { openId: patientId })}
      />
    )
  );
};

export default RecordButton;
