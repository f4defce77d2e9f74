import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareFileMutation } from '../../../../api/files';
import { useUnlinkPatientMutation } from '../../../../api/patientLinks';
import { useErasePatientMutation } from '../../../../api/patients';
import { Column, ConfirmDialog, FigureRow, PasswordDialog } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PatientCover from '../../cover/components/PatientCover';
import LinkDialog from './LinkDialog';
import PatientCredit from './PatientCredit';
import PatientPicker from './PatientPicker';

const UnlinkDialog = ({ patient, onClose }) => {
  const { t } = useTranslation();
  const [unlink] = useUnlinkPatientMutation();

  return (
    <ConfirmDialog
      title={t('patients.unlink.title', { name: patient.fullName })}
      message={t('patients.unlink.message')}
      confirmLabel={t('patients.unlink.confirm')}
      onConfirm={() => unlink(patient.id)}
      onClose={onClose}
    />
  );
};

const MergePicker = ({ patient, onCompare, onClose }) => {
  const { t } = useTranslation();
  return (
    <PatientPicker
      title={t('patients.merge.open')}
      otherThan={patient.id}
      onPick={onCompare}
      onClose={onClose}
    />
  );
};

const ExportDialog = ({ patient, onClose }) => {
  const { t } = useTranslation();
  const [share] = useShareFileMutation();

  return (
    <ConfirmDialog
      kind="primary"
      title={t('patients.export.open')}
      message={t('patients.export.message', { name: patient.fullName })}
      confirmLabel={t('patients.export.confirm')}
      onConfirm={() =>
        share({ url: `/patients/${patient.id}/data`, name: t('patients.export.fileName') })
      }
      onClose={onClose}
    />
  );
};

const EraseDialog = ({ patient: { id, fullName }, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [erase] = useErasePatientMutation();

  return (
    <PasswordDialog
      title={t('patients.erase.title', { name: fullName })}
      message={t('patients.erase.message')}
      done={t('patients.erase.done')}
      submitKind="danger"
      submitLabel={t('patients.erase.confirm')}
      onSubmit={async values => {
        await erase({ ...values, id }).unwrap();
        navigation.setParams({ openId: undefined });
      }}
      onClose={onClose}
    />
  );
};

/** The rarer things to do with a record, as far as the role allows. */
const RecordActions = ({ patient, onCompare }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [opened, setOpened] = useState();
  const [writes, isAdmin] = [can('write', 'patients'), can('write', 'admin')];
  const actions = [
    writes && !patient.usesApp && { name: 'link', Dialog: LinkDialog },
    writes && patient.usesApp && { name: 'unlink', Dialog: UnlinkDialog },
    writes && { name: 'merge', Dialog: MergePicker },
    isAdmin && { name: 'export', Dialog: ExportDialog },
    isAdmin && !patient.usesApp && { name: 'erase', Dialog: EraseDialog },
  ].filter(Boolean);

  return (
    <Column gap={0}>
      <PatientCover patientId={patient.id} />
      <PatientCredit patient={patient} />
      {actions.map(action => (
        <FigureRow
          key={action.name}
          title={t(`patients.${action.name}.open`)}
          icon="chevron-right"
          onPress={() => setOpened(action)}
        />
      ))}
      {opened && (
        <opened.Dialog
          patient={patient}
          onCompare={onCompare}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Column>
  );
};

export default RecordActions;
