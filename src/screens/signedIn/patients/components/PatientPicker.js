import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useSearch } from '../../../../hooks/useSearch';
import PatientDialog from './PatientDialog';
import PatientFinder from './PatientFinder';

/**
 * Finds or adds a patient. `suggested` details, such as `{fullName, dob}`, start the search and a new record.
 * With `otherThan`, an id, it picks one of the other records that exist.
 */
const PatientPicker = ({ title, suggested, currentId, otherThan, onPick, onClose }) => {
  const { t } = useTranslation();
  const [q, search] = useSearch(suggested?.fullName);
  const [isAdding, setAdding] = useState(false);
  const [pick] = useAction(async patient => {
    await onPick(patient);
    onClose();
  });

  return (
    <Dialog
      fixed
      title={title ?? t('patients.choose')}
      onClose={onClose}
      footer={
        !otherThan && (
          <Button
            kind="secondary"
            icon="plus"
            label={t('patients.add')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <PatientFinder
        autoFocus
        {...{ q, search, currentId }}
        disabledId={otherThan}
        onPress={pick}
      />
      {isAdding && (
        <PatientDialog
          searched={search.value.trim()}
          suggested={suggested}
          onChosen={pick}
          onClose={() => setAdding(false)}
        />
      )}
    </Dialog>
  );
};

export default PatientPicker;
