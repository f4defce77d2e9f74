import { productLabel } from '@ambervial/domain/products/productLabel';
import { stockAdditionSchema } from '@ambervial/domain/schemas/medicines';
import { useTranslation } from 'react-i18next';
import { useAddHomeStockMutation } from '../../../../api/medicines';
import { Field, FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const AddStockDialog = ({ medicine, onClose }) => {
  const { t } = useTranslation();
  const [addStock] = useAddHomeStockMutation();
  const form = useSchemaForm({
    schema: stockAdditionSchema,
    defaultValues: { units: '' },
    onSubmit: values =>
      addStock({ ...values, medicineId: medicine.id })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={productLabel(medicine)}
      submitLabel={t('common.add')}
      onClose={onClose}
    >
      <Field
        submits
        autoFocus
        name="units"
        kind="decimal"
        label={t('medicines.stockToAdd')}
        hint={t('medicines.stockToAddHint')}
        suffix={t(`medicines.unit.${medicine.unit}`)}
      />
    </FormDialog>
  );
};

export default AddStockDialog;
