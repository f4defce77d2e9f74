import { signOffFormSchema } from '@ambervial/domain/schemas/till';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useCheckApprovalMutation } from '../../../../api/sales';
import { Banner, Field, FormDialog } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ApproverFields, { NO_APPROVAL } from './ApproverFields';

/** Shows the approver what they answer for. The PIN is checked now, while they are still at the counter. */
const SignOffDialog = ({
  totals,
  matters,
  forColleague,
  prescriptionRef = '',
  onSigned,
  onClose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch } = useWorkspace();
  const [checkApproval] = useCheckApprovalMutation();
  const needsReference = matters.includes('prescription');
  const needsPin = forColleague.length > 0;

  const form = useSchemaForm({
    schema: signOffFormSchema({ needsReference, needsPin }),
    defaultValues: { prescriptionRef, approval: NO_APPROVAL },
    onSubmit: async signOff => {
      if (needsPin) {
        await checkApproval({ branchId: branch.id, approval: signOff.approval }).unwrap();
      }
      onSigned(signOff);
    },
  });

  return (
    <FormDialog
      form={form}
      title={t(needsReference ? 'pos.approval.prescriptionTitle' : 'pos.approval.discountTitle')}
      submitLabel={t('pos.approval.approve')}
      onClose={onClose}
    >
      {matters.includes('discount') && (
        <Banner
          tone="caution"
          icon="tag"
          title={t('pos.approval.aboveLimit')}
          message={t('pos.approval.discount', {
            discount: format.money(totals.discount),
            subtotal: format.money(totals.subtotal),
            percent: format.percent(totals.discount / totals.subtotal || 0),
          })}
        />
      )}
      {needsReference && (
        <>
          <Banner
            icon="medication"
            title={t('products.prescriptionOnly')}
            message={totals.lines
              .filter(line => line.rxRequired)
              .map(line => `${describeQuantity(line, t)} × ${line.name}`)
              .join('\n')}
          />
          <Field
            autoFocus
            submits
            name="prescriptionRef"
            kind="code"
            label={t('pos.approval.reference')}
            hint={t('pos.approval.referenceHint')}
          />
        </>
      )}
      {needsPin && <ApproverFields matters={forColleague} autoFocus={!needsReference} />}
    </FormDialog>
  );
};

export default SignOffDialog;
