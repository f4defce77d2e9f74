import { movableShares } from '@ambervial/domain/insurance/movableShares';
import { insurerMoveSchema } from '@ambervial/domain/schemas/insurers';
import { useTranslation } from 'react-i18next';
import { useMoveShareMutation } from '../../../../api/insurers';
import { Field, FormDialog, SelectInput, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { toast } from '../../../../utils/toast';
import { useInsurerOptions } from '../useInsurerOptions';

/** Moves an insurer's share of a `sale` to another. */
const MoveShareDialog = ({ sale, onClose }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [move] = useMoveShareMutation();
  const shares = movableShares(sale);
  const others = useInsurerOptions().filter(({ value }) =>
    sale.payments.every(({ insurerId }) => insurerId !== value),
  );
  const form = useSchemaForm({
    schema: insurerMoveSchema,
    defaultValues: { fromInsurerId: shares[0].insurerId, insurerId: null, memberNo: '' },
    onSubmit: async values => {
      await move({ ...values, saleId: sale.id }).unwrap();
      toast(t('insurers.move.done'));
      onClose();
    },
  });
  const fromInsurerId = form.watch('fromInsurerId');
  const { name, amount } = shares.find(({ insurerId }) => insurerId === fromInsurerId);

  return (
    <FormDialog
      form={form}
      title={t('insurers.move.open')}
      submitLabel={t('insurers.move.submit')}
      onClose={onClose}
    >
      <Text>{t('insurers.move.hint', { name, amount: money(amount) })}</Text>
      {shares.length > 1 && (
        <Field
          as={SelectInput}
          name="fromInsurerId"
          label={t('insurers.move.from')}
          options={shares.map(share => ({ value: share.insurerId, label: share.name }))}
        />
      )}
      <Field
        as={SelectInput}
        name="insurerId"
        label={t('insurers.move.to')}
        hint={t('insurers.move.toHint')}
        options={others}
      />
      <Field
        submits
        name="memberNo"
        kind="code"
        label={t('insurers.column.memberNo')}
        hint={t('insurers.move.memberHint')}
      />
    </FormDialog>
  );
};

export default MoveShareDialog;
