import { Refusal } from '@ambervial/domain/errors';
import { signOffFormSchema } from '@ambervial/domain/schemas/till';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { findReferenceUses, useCheckApprovalMutation } from '../../../../api/sales';
import { Banner, Field, FormDialog } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import AlertList from '../../safety/components/AlertList';
import NotChecked from '../../safety/components/NotChecked';
import { useSafetyChecks } from '../../safety/useSafetyChecks';
import { useCartAccount } from '../useCartAccount';
import { useCartFact } from '../useOpenCart';
import ApproverFields, { NO_APPROVAL } from './ApproverFields';
import OverLimitBanner from './OverLimitBanner';
import UsedReferenceBanner from './UsedReferenceBanner';

const TITLES = {
  prescription: 'pos.approval.prescriptionTitle',
  alert: 'pos.approval.prescriptionTitle',
  discount: 'pos.approval.discountTitle',
  credit: 'credit.till.approveTitle',
};

/** Shows the approver what they answer for. The PIN is checked now, while they are still at the counter. */
const SignOffDialog = ({
  totals,
  matters,
  forColleague,
  overLimit,
  prescriptionRef = '',
  onSigned,
  onClose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch } = useWorkspace();
  const [checkApproval] = useCheckApprovalMutation();
  const dispatch = useDispatch();
  const account = useCartAccount();
  const [warning, setWarning] = useState();
  const needsReference = matters.includes('prescription');
  const needsPin = forColleague.length > 0;
  const patientId = useCartFact(open => (needsReference ? open?.patient?.id : undefined));
  const patientName = useCartFact(open => open?.patient?.fullName);
  const cart = patientId && { patientId, productIds: totals.lines.map(line => line.productId) };
  const checks = useSafetyChecks({ patientId, lines: totals.lines });

  const listOf = lines =>
    lines.map(line => `${describeQuantity(line, t)} × ${line.name}`).join('\n');
  const unseenUsesOf = async reference =>
    needsReference && reference !== warning?.reference
      ? (await dispatch(findReferenceUses(reference))).items
      : [];

  const form = useSchemaForm({
    schema: signOffFormSchema({ needsReference, needsPin }),
    defaultValues: { prescriptionRef, approval: NO_APPROVAL },
    onSubmit: async signOff => {
      const [alert] = checks.unanswered;
      if (alert) {
        throw new Refusal('checks.refusal.needsReason', { name: alert.name, context: alert.kind });
      }
      const [uses] = await Promise.all([
        unseenUsesOf(signOff.prescriptionRef),
        needsPin &&
          checkApproval({ branchId: branch.id, approval: signOff.approval, cart }).unwrap(),
      ]);
      if (uses.length === 0) {
        onSigned({ ...signOff, overrides: checks.overrides });
      } else {
        // A second Enter must not answer a warning that nobody has read.
        Keyboard.dismiss();
        setWarning({ reference: signOff.prescriptionRef, uses });
      }
    },
  });
  const typed = useWatch({ control: form.control, name: 'prescriptionRef' });
  const isWarned = Boolean(warning) && warning.reference === typed.trim();

  return (
    <FormDialog
      form={form}
      title={t(TITLES[matters[0]])}
      submitLabel={t(isWarned ? 'pos.approval.approveAnyway' : 'pos.approval.approve')}
      onClose={onClose}
    >
      {matters.includes('alert') && (
        <Banner
          tone="caution"
          icon="medication"
          title={t('pos.approval.alert', { name: patientName })}
          message={listOf(totals.lines)}
        />
      )}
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
      {overLimit && <OverLimitBanner overLimit={overLimit} name={account?.fullName} />}
      {needsReference && (
        <>
          <Banner
            icon="medication"
            title={t('products.prescriptionOnly')}
            message={listOf(totals.lines.filter(line => line.rxRequired))}
          />
          <AlertList checks={checks} />
          <NotChecked checks={checks} />
          <Field
            autoFocus
            submits
            name="prescriptionRef"
            kind="code"
            label={t('pos.approval.reference')}
            hint={t('pos.approval.referenceHint')}
          />
          {isWarned && <UsedReferenceBanner uses={warning.uses} />}
        </>
      )}
      {needsPin && <ApproverFields matters={forColleague} autoFocus={!needsReference} />}
    </FormDialog>
  );
};

export default SignOffDialog;
