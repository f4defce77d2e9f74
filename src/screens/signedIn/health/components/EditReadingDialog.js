import { roundHalfUp } from '@ambervial/domain/health/measurementTypes';
import { useTranslation } from 'react-i18next';
import { useChangeReadingMutation } from '../../../../api/health';
import ReadingDialog from './ReadingDialog';

const EditReadingDialog = ({ reading, onClose }) => {
  const { t } = useTranslation();
  const [change] = useChangeReadingMutation();

  return (
    <ReadingDialog
      title={t('health.reading.edit')}
      // A health store's conversions leave long tails of digits.
      reading={{ ...reading, value1: roundHalfUp(reading.value1, 2) }}
      onSave={changed => change({ ...changed, id: reading.id }).unwrap()}
      onClose={onClose}
    />
  );
};

export default EditReadingDialog;
