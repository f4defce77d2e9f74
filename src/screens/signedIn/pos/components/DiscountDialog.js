import { discountFormSchema } from '@ambervial/domain/schemas/till';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Field, FormDialog } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useOpenCart } from '../useOpenCart';
import { useTill } from '../useTill';

const DiscountDialog = ({ onScan, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, discountLimitPercent } = useWorkspace().tenant;
  const { cart, totals } = useOpenCart();
  const till = useTill();
  const given = cart.discount ?? cart.discountPercent;

  const apply = ({ discount, discountPercent }) => {
    const discountFor = cart.lines.map(line => line.productId);
    till.change(cart, { discount, discountPercent, discountFor });
    onClose();
  };
  const form = useSchemaForm({
    schema: discountFormSchema(totals.subtotal, currency),
    defaultValues: { isPercent: !cart.discount, amount: given ?? '' },
    onSubmit: ({ isPercent, amount }) =>
      apply(isPercent ? { discountPercent: amount } : { discount: amount }),
  });

  return (
    <FormDialog
      form={form}
      title={t('sales.receipt.discount')}
      submitLabel={t('pos.discount.apply')}
      onClose={onClose}
    >
      <Field
        fill
        as={Chips}
        name="isPercent"
        label={t('pos.discount.kind')}
        options={[
          { value: true, label: t('pos.discount.percent'), icon: 'percent' },
          { value: false, label: t('pos.discount.amount'), icon: 'tag' },
        ]}
      />
      <Field
        autoFocus
        submits
        selectTextOnFocus
        submitBehavior="submit"
        name="amount"
        kind="decimal"
        label={t('pos.discount.off')}
        suffix={form.watch('isPercent') ? '%' : currency}
        hint={t('pos.discount.limit', { limit: format.percent(discountLimitPercent / 100, 4) })}
        onScan={onScan}
      />
      {given && <Button kind="link" label={t('pos.discount.remove')} onPress={() => apply({})} />}
    </FormDialog>
  );
};

export default DiscountDialog;
