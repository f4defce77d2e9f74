import { useState } from 'react';
import {
  useChangeCounterReadingMutation,
  useRemoveCounterReadingMutation,
} from '../../../../../api/sharing';
import { ConfirmDialog, IconButton } from '../../../../../components';
import { useReadingWords } from '../../../readings/useReadingWords';
import PatientPicker from '../PatientPicker';
import CounterReadingDialog from './CounterReadingDialog';
import ReadingLine from './ReadingLine';

const ACTIONS = {
  edit: { icon: 'pencil', label: 'health.reading.editNamed' },
  move: { icon: 'account-switch', label: 'sharing.counter.moveNamed' },
  remove: { icon: 'delete-outline', label: 'health.reading.deleteNamed' },
};

const CounterReadingRow = ({ patient, reading }) => {
  const { t, format, valueWithUnit } = useReadingWords();
  const [change] = useChangeCounterReadingMutation();
  const [remove] = useRemoveCounterReadingMutation();
  const [dialog, setDialog] = useState();
  const [rightPatient, setRightPatient] = useState();
  const named = { value: valueWithUnit(reading), when: format.recentInSentence(reading.takenAt) };
  const close = () => setDialog(undefined);

  return (
    <>
      <ReadingLine reading={reading}>
        {Object.entries(ACTIONS).map(([action, { icon, label }]) => (
          <IconButton
            key={action}
            icon={icon}
            tone="muted"
            label={t(label, named)}
            onPress={() => setDialog(action)}
          />
        ))}
      </ReadingLine>
      {dialog === 'edit' && <CounterReadingDialog {...{ patient, reading }} onClose={close} />}
      {dialog === 'move' && (
        <PatientPicker
          title={t('sharing.counter.whose')}
          otherThan={patient.id}
          onPick={setRightPatient}
          onClose={close}
        />
      )}
      {rightPatient && (
        <ConfirmDialog
          kind="primary"
          title={t('sharing.counter.moveTitle', { name: rightPatient.fullName })}
          message={t('sharing.counter.leaves', { ...named, name: patient.fullName })}
          confirmLabel={t('sharing.counter.move')}
          onConfirm={() => change({ id: reading.id, patientId: rightPatient.id })}
          onClose={() => setRightPatient(undefined)}
        />
      )}
      {dialog === 'remove' && (
        <ConfirmDialog
          title={t('health.reading.deleteTitle')}
          message={t('sharing.counter.leaves', { ...named, name: patient.fullName })}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(reading.id)}
          onClose={close}
        />
      )}
    </>
  );
};

export default CounterReadingRow;
