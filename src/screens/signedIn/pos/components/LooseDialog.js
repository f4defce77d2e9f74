import { describePrice } from '@ambervial/domain/sales/lineParts';
import { grossOf } from '@ambervial/domain/sales/priceSale';
import { looseFormSchema } from '@ambervial/domain/schemas/till';
import { useTranslation } from 'react-i18next';
import { Field, FormDialog, Row, Stepper, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useTill } from '../useTill';
import Shortcuts from './Shortcuts';

const USUAL_COUNTS = [1, 2, 4, 5, 7, 10, 14, 20];

/** Turns the box just added into loose units. Several boxes were meant as boxes, so they stay. */
const LooseDialog = ({ line, onScan, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useWorkspace().tenant;
  const till = useTill();

  const sell = quantity => {
    onClose();
    till.setQuantity(line.productId, quantity);
  };
  const form = useSchemaForm({
    schema: looseFormSchema,
    defaultValues: { qty: line.qty > 1 ? line.qty : 0, looseQty: '' },
    onSubmit: sell,
  });

  return (
    <FormDialog
      form={form}
      title={t('pos.loose.title', { name: line.name })}
      submitLabel={t('pos.loose.apply')}
      onClose={onClose}
    >
      <Field
        autoFocus
        submits
        submitBehavior="submit"
        name="looseQty"
        kind="whole"
        label={t('pos.loose.count')}
        hint={describePrice({ ...line, isLoose: true }, { t, format })}
        onScan={onScan}
      />
      <Shortcuts
        options={USUAL_COUNTS.filter(looseQty => looseQty < line.packSize).map(looseQty => ({
          label: format.number(looseQty),
          note: format.money(grossOf({ ...line, qty: 0, looseQty }, currency)),
          onPress: () => sell({ qty: form.getValues('qty'), looseQty }),
        }))}
      />
      <Row>
        <Text grow>{t('pos.loose.boxes')}</Text>
        <Stepper
          name={t('pos.loose.box')}
          value={form.watch('qty')}
          onChange={qty => form.setValue('qty', qty)}
        />
      </Row>
    </FormDialog>
  );
};

export default LooseDialog;
