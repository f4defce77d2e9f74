import { mayApprove } from '@ambervial/domain/sales/approvals';
import { signOffFormSchema } from '@ambervial/domain/schemas/till';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ApproverFields, { NO_APPROVAL } from '../../pos/components/ApproverFields';
import OverLimitBanner from '../../pos/components/OverLimitBanner';

/** Asks whether a delivery may pass its patient's limit. `onApprove` gets a colleague's `approval`, if one is needed. */
const CreditApprovalDialog = ({ overLimit, name, onApprove, onClose }) => {
  const { t } = useTranslation();
  const needsPin = !mayApprove(useWorkspace().membership.role, 'credit');
  const form = useSchemaForm({
    schema: signOffFormSchema({ needsPin }),
    defaultValues: { approval: NO_APPROVAL },
    onSubmit: ({ approval }) => onApprove(approval),
  });

  return (
    <FormDialog
      form={form}
      title={t('credit.till.approveTitle')}
      submitLabel={t('pos.approval.approve')}
      onClose={onClose}
    >
      <OverLimitBanner overLimit={overLimit} name={name} />
      {needsPin && <ApproverFields autoFocus matters={['credit']} />}
    </FormDialog>
  );
};

export default CreditApprovalDialog;
