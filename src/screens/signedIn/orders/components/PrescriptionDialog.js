import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../../components';
import PrescriptionViewer from '../../../../components/orders/PrescriptionViewer';

const PrescriptionDialog = ({ prescriptions, onClose }) => {
  const { t } = useTranslation();

  return (
    <Dialog fixed wide title={t('shop.prescription.title')} onClose={onClose}>
      <PrescriptionViewer prescriptions={prescriptions} />
    </Dialog>
  );
};

export default PrescriptionDialog;
