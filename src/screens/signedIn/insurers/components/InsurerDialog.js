import { insurerChangesSchema } from '@ambervial/domain/schemas/insurers';
import { useTranslation } from 'react-i18next';
import {
  findInsurerTwins,
  useAddInsurerMutation,
  useChangeInsurerMutation,
} from '../../../../api/insurers';
import { Field, FormDialog, Panes, Toggle } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import TwinDialog from '../../twins/components/TwinDialog';
import { useTwinCheck } from '../../twins/useTwinCheck';

const BLANK = { name: '', providerNo: '', phone: '', email: '', address: '' };

const InsurerDialog = ({ insurer, onClose }) => {
  const { t } = useTranslation();
  const [add] = useAddInsurerMutation();
  const [change] = useChangeInsurerMutation();
  const { maySave, question } = useTwinCheck(findInsurerTwins, ['name']);
  const form = useSchemaForm({
    schema: insurerChangesSchema,
    defaultValues: insurer ?? BLANK,
    onSubmit: async (values, { id, changes }) => {
      if (await maySave(values, { id, changes })) {
        await (insurer ? change({ ...changes, id }) : add({ ...values, id })).unwrap();
        onClose();
      }
    },
  });
  const rowOf = twin => ({ title: twin.name, subtitle: twin.archived && t('insurers.archived') });

  return (
    <FormDialog form={form} title={t(insurer ? 'insurers.edit' : 'insurers.add')} onClose={onClose}>
      <Field name="name" label={t('suppliers.name')} />
      <Field
        name="providerNo"
        kind="code"
        label={t('insurers.column.providerNo')}
        hint={t('insurers.providerNoHint')}
      />
      <Panes compact>
        <Field name="phone" kind="phone" label={t('suppliers.phone')} />
        <Field name="email" kind="email" label={t('suppliers.email')} />
      </Panes>
      <Field name="address" label={t('suppliers.address')} />
      {insurer && (
        <Field
          as={Toggle}
          name="archived"
          label={t('insurers.archived')}
          hint={t('insurers.archivedHint')}
        />
      )}
      {question && <TwinDialog {...question} {...{ form, rowOf }} onOpen={onClose} />}
    </FormDialog>
  );
};

export default InsurerDialog;
