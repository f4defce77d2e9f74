import { isUrgent } from '@ambervial/domain/health/urgency';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { newReadingEntry } from '../../../../api/health';
import { useNewId } from '../../../../hooks/useNewId';
import { useOnline } from '../../../../hooks/useOnline';
import { queueRequest } from '../../../../redux/queueActions';
import { toast } from '../../../../utils/toast';
import { blankReading } from '../blankReading';
import { useReadingWords } from '../useReadingWords';
import ReadingDialog from './ReadingDialog';

const AddReadingDialog = ({ type, onSaved, onClose }) => {
  const { t, valueWithUnit } = useReadingWords();
  const dispatch = useDispatch();
  const id = useNewId();
  const isOnline = useOnline();
  const [blank] = useState(() => blankReading(type));

  const save = async reading => {
    const label = `${t(`health.type.${reading.type}`)} ${valueWithUnit(reading)}`;
    await dispatch(queueRequest(newReadingEntry({ ...reading, id, source: 'manual' }, label)));
    onSaved?.(reading.type);

    // The banner may have scrolled out of view.
    if (isUrgent(reading)) {
      toast(t('health.urgent.saved'), { isError: true });
    } else {
      toast(t(isOnline ? 'health.form.saved' : 'health.form.queued'));
    }
  };

  return <ReadingDialog title={t('health.add')} reading={blank} onSave={save} onClose={onClose} />;
};

export default AddReadingDialog;
