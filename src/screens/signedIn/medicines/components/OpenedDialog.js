import { isCounted } from '@ambervial/domain/medicines/homeStock';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { discardDateSchema } from '@ambervial/domain/schemas/medicines';
import { useTranslation } from 'react-i18next';
import { useChangeMedicineMutation } from '../../../../api/medicines';
import { Field, FormDialog } from '../../../../components';
import AmountInput from '../../../../components/regimens/AmountInput';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import DiscardDateInput from './DiscardDateInput';

/** Takes the discard date of a bottle or pen that was just opened, and what is left without the old one. */
const OpenedDialog = ({ medicine, onClose }) => {
  const { t } = useTranslation();
  const [change] = useChangeMedicineMutation();
  const { id, unit, discardOn, stockCount } = medicine;
  const form = useSchemaForm({
    schema: discardDateSchema,
    defaultValues: { id, unit, discardOn, stockCount },
    onSubmit: (values, { changes }) =>
      change({ ...changes, id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog form={form} title={productLabel(medicine)} onClose={onClose}>
      <Field as={DiscardDateInput} name="discardOn" />
      {isCounted(medicine) && (
        <Field
          as={AmountInput}
          name="stockCount"
          label={t('medicines.form.stockCount')}
          hint={t('medicines.discard.stockHint')}
        />
      )}
    </FormDialog>
  );
};

export default OpenedDialog;
