import { destroyedSchema, witnessName } from '@ambervial/domain/schemas/register';
import { approvalSchema } from '@ambervial/domain/schemas/sales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDestroyUnitsMutation } from '../../../../api/register';
import { ChoiceInput, Field, FormDialog, Panes } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { NO_APPROVAL } from '../../pos/components/ApproverFields';
import ColleagueFields from './ColleagueFields';
import LotField from './LotField';

const SCHEMAS = {
  colleague: destroyedSchema.extend({ approval: approvalSchema }),
  visitor: destroyedSchema.extend({ witnessName }),
};

const DestroyDialog = ({ product, onClose }) => {
  const { t } = useTranslation();
  const [destroy] = useDestroyUnitsMutation();
  const witnesses = useOptions('register.witness', Object.keys(SCHEMAS));
  const [witness, setWitness] = useState('colleague');
  const form = useSchemaForm({
    schema: SCHEMAS[witness],
    defaultValues: { batchId: '', units: '', reason: '', approval: NO_APPROVAL, witnessName: '' },
    onSubmit: (values, { id }) =>
      destroy({ ...values, id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={t('register.destroyTitle')}
      submitLabel={t('register.enterDestruction')}
      onClose={onClose}
    >
      <LotField name="batchId" product={product} />
      <Panes compact weights={[2, 3]}>
        <Field
          name="units"
          kind="whole"
          label={t('register.field.units')}
          hint={t('register.inBox', { count: product.packSize })}
        />
        <Field name="reason" label={t('register.field.reason')} />
      </Panes>
      <ChoiceInput
        label={t('register.field.witness')}
        options={witnesses}
        value={witness}
        onChange={setWitness}
      />
      {witness === 'colleague' ? (
        <ColleagueFields />
      ) : (
        <Field
          submits
          name="witnessName"
          label={t('register.visitorName')}
          hint={t('register.visitorHint')}
        />
      )}
    </FormDialog>
  );
};

export default DestroyDialog;
