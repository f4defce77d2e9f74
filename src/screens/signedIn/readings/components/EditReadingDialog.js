import { roundHalfUp } from '@ambervial/domain/health/measurementTypes';
import { isUrgent } from '@ambervial/domain/health/urgency';
import { useTranslation } from 'react-i18next';
import { useChangeReadingMutation } from '../../../../api/health';
import { toast } from '../../../../utils/toast';
import ReadingDialog from './ReadingDialog';

const EditReadingDialog = ({ reading, onClose }) => {
  const { t } = useTranslation();
  const [change] = useChangeReadingMutation();

  const save = async (_, { changes }) => {
    if (isUrgent(await change({ ...changes, id: reading.id }).unwrap())) {
      toast(t('health.urgent.saved'), { isError: true });
    }
  };

  return (
    <ReadingDialog
      title={t('health.reading.edit')}
      // A health store's conversions leave long tails of digits.
      reading={{ ...reading, value1: roundHalfUp(reading.value1, 2) }}
      onSave={save}
      onClose={onClose}
    />
  );
};

export default EditReadingDialog;
