import { useTranslation } from 'react-i18next';
import { useSharedMedicinesQuery } from '../../../../../api/sharing';
import { Dialog, QueryView, Text } from '../../../../../components';
import MedicineUses from '../../../../../components/regimens/MedicineUses';
import SharedContent from './SharedContent';

const SharedMedicines = ({ patientId }) => (
  <QueryView neverStale query={useSharedMedicinesQuery({ patientId })}>
    {({ items }) => <MedicineUses medicines={items} />}
  </QueryView>
);

const SharedMedicinesDialog = ({ patient, row, onClose }) => {
  const { t } = useTranslation();

  return (
    <Dialog title={`${row.title} · ${patient.fullName}`} onClose={onClose}>
      <SharedContent>
        <SharedMedicines patientId={patient.id} />
      </SharedContent>
      <Text variant="secondary">{t('sharing.record.medicinesHint')}</Text>
    </Dialog>
  );
};

export default SharedMedicinesDialog;
