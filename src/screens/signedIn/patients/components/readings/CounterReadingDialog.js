import { isUrgent } from '@ambervial/domain/health/urgency';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddCounterReadingMutation,
  useChangeCounterReadingMutation,
} from '../../../../../api/sharing';
import { Text } from '../../../../../components';
import { useWorkspace } from '../../../../../hooks/useWorkspace';
import { toast } from '../../../../../utils/toast';
import { blankReading } from '../../../readings/blankReading';
import ReadingDialog from '../../../readings/components/ReadingDialog';

/** Records a reading on a patient's record, or corrects a saved `reading`. */
const CounterReadingDialog = ({ patient, reading, onClose }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [add] = useAddCounterReadingMutation();
  const [change] = useChangeCounterReadingMutation();
  const [blank] = useState(blankReading);

  const save = async (values, { id, changes }) => {
    const request = reading
      ? change({ ...changes, id })
      : add({ ...values, id, patientId: patient.id, branchId: branch.id });
    if (isUrgent(await request.unwrap())) {
      toast(t('sharing.counter.urgent'), { isError: true });
    } else {
      toast(t('health.form.saved'));
    }
  };

  return (
    <ReadingDialog
      atCounter
      title={t('sharing.counter.for', { name: patient.fullName })}
      reading={reading ?? blank}
      onSave={save}
      onClose={onClose}
    >
      {patient.usesApp && <Text variant="secondary">{t('sharing.counter.inTheirApp')}</Text>}
    </ReadingDialog>
  );
};

export default CounterReadingDialog;
