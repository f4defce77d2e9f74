import { patientMergeSchema } from '@ambervial/domain/schemas/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMergePatientsMutation, usePatientQuery } from '../../../../api/patients';
import {
  Banner,
  Chips,
  Column,
  Dialog,
  FormDialog,
  Panes,
  QueryView,
  Text,
} from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { toast } from '../../../../utils/toast';
import MergeSide from './MergeSide';

const MergeWarnings = ({ records: [one, other] }) => {
  const { t } = useTranslation();
  const linked = [one, other].find(record => record.usesApp);

  return (
    <>
      {one.dob && other.dob && one.dob !== other.dob && (
        <Banner tone="caution" message={t('patients.merge.birthDatesDiffer')} />
      )}
      {linked && (
        <Banner
          tone="caution"
          message={t('patients.merge.shownToAccount', { name: linked.fullName })}
        />
      )}
      <Text tone="muted">{t('patients.merge.hint')}</Text>
    </>
  );
};

/** Two records side by side. They can be merged once both are in view. */
const MergeDialog = ({ ids, onClose }) => {
  const { t } = useTranslation();
  const queries = [usePatientQuery(ids[0]), usePatientQuery(ids[1])];
  const [merge] = useMergePatientsMutation();
  const [keptId, setKeptId] = useState(ids[0]);
  const form = useSchemaForm({
    schema: patientMergeSchema.partial(),
    onSubmit: async () => {
      await merge({ id: keptId, duplicateId: ids.find(id => id !== keptId) }).unwrap();
      toast(t('patients.merge.done'));
      onClose();
    },
  });
  const records = queries.map(query => query.currentData);
  const haveTwoAccounts = new Set(records.flatMap(record => record?.profileId ?? [])).size > 1;
  const mayMerge = records.every(Boolean) && !haveTwoAccounts;
  const Frame = mayMerge ? FormDialog : Dialog;

  return (
    <Frame
      wide
      form={form}
      title={t('patients.merge.title')}
      submitLabel={t('patients.merge.confirm')}
      onClose={onClose}
    >
      {haveTwoAccounts && <Banner tone="danger" message={t('patients.linkedToTwoAccounts')} />}
      {mayMerge && <MergeWarnings records={records} />}
      <Panes compact gap={8}>
        {ids.map((id, side) => (
          <Column key={id}>
            <Chips
              fill
              label={records[side]?.fullName}
              options={[
                id === keptId
                  ? { value: id, icon: 'check', label: t('patients.merge.stays') }
                  : { value: id, label: t('patients.merge.keep') },
              ]}
              value={keptId}
              onChange={setKeptId}
            />
            <QueryView query={queries[side]}>{record => <MergeSide patient={record} />}</QueryView>
          </Column>
        ))}
      </Panes>
    </Frame>
  );
};

export default MergeDialog;
