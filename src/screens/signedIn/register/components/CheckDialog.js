import { countSchema, putRightSchema } from '@ambervial/domain/schemas/register';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckBalanceMutation } from '../../../../api/register';
import { Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import LotField from './LotField';

const PUT_RIGHT = countSchema.extend({ putRight: putRightSchema });

/** Putting a difference right is a count too, so that an old figure is never booked. */
const CheckDialog = ({ product, putsRight, onClose }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [checkBalance] = useCheckBalanceMutation();
  // The balance when counting began, whatever live updates bring since.
  const [expectedBalance, setExpectedBalance] = useState(product.balance);
  const form = useSchemaForm({
    schema: putsRight ? PUT_RIGHT : countSchema,
    defaultValues: { countedUnits: '', putRight: { batchId: '', reason: '' } },
    onSubmit: async (count, { id }) => {
      const check = { ...count, id, branchId: branch.id, productId: product.id, expectedBalance };
      try {
        await checkBalance(check).unwrap();
      } catch (error) {
        setExpectedBalance(error.balance ?? expectedBalance);
        throw error;
      }
      if (count.countedUnits === expectedBalance) {
        toast(t('register.agrees'));
      }
      onClose();
    },
  });
  const difference = Number.parseInt(form.watch('countedUnits'), 10) - expectedBalance;
  const booking = difference < 0 ? 'register.bookMissing' : 'register.bookFound';

  return (
    <FormDialog
      form={form}
      title={t(putsRight ? 'register.putRight' : 'register.check')}
      submitLabel={
        putsRight && difference
          ? t(booking, { count: Math.abs(difference) })
          : t('register.enterCount')
      }
      onClose={onClose}
    >
      <Text tone="muted">{t(putsRight ? 'register.putRightHint' : 'register.checkHint')}</Text>
      <Field
        autoFocus
        submits={!putsRight}
        name="countedUnits"
        kind="whole"
        label={t('register.field.countedUnits')}
        hint={t('register.inBox', { count: product.packSize })}
      />
      {putsRight && (
        <>
          <LotField name="putRight.batchId" product={product} />
          <Field submits name="putRight.reason" label={t('register.field.reason')} />
        </>
      )}
    </FormDialog>
  );
};

export default CheckDialog;
