import { mattersToApprove, mayApprove } from '@ambervial/domain/sales/approvals';
import { askedFor } from '@ambervial/domain/sales/askedFor';
import { overLimitOf } from '@ambervial/domain/sales/cartCredit';
import { useState } from 'react';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { totalsOf } from './useOpenCart';
import { useTill } from './useTill';

// Even someone who may approve these is asked first.
const isAlwaysAsked = matter => ['prescription', 'credit'].includes(matter);

const checkSubjectOf = ({ id, patient, lines }) =>
  [id, patient.id, ...lines.map(line => line.productId)].join();

// What the approver was shown. A sign-off holds for as long as this stays the same.
const subjectOf = (cart, { lines, subtotal, discount }, matters) =>
  JSON.stringify([
    cart.id,
    matters.includes('prescription') && cart.patient?.id,
    lines.filter(line => line.rxRequired).map(askedFor),
    matters.includes('alert') && checkSubjectOf(cart),
    matters.includes('discount') && [subtotal, discount],
    overLimitOf(cart),
  ]);

/** Gives a function from a cart to its sign-off. The reference is saved with the cart, and the PIN stays in memory. */
export const useSignOff = () => {
  const { tenant, membership } = useWorkspace();
  const till = useTill();
  const [given, setGiven] = useState();
  const [checked, setChecked] = useState();

  return cart => {
    const totals = totalsOf(cart, tenant.currency);
    const overLimit = overLimitOf(cart);
    // A prescription's sign-off shows the alerts itself.
    const hasOwnCheck = Boolean(cart.patient) && !totals.lines.some(line => line.rxRequired);
    const isChecked = hasOwnCheck && checked?.subject === checkSubjectOf(cart);
    const { overrides, isClear = false, despiteAlert } = isChecked ? checked : {};
    const matters = mattersToApprove(
      { ...totals, discountPercent: cart.discountPercent, despiteAlert },
      tenant.discountLimitPercent,
    ).concat(overLimit ? 'credit' : []);
    const forColleague = matters.filter(matter => !mayApprove(membership.role, matter));
    const subject = subjectOf(cart, totals, matters);
    const isGiven = given?.subject === subject;

    return {
      matters,
      forColleague,
      overLimit,
      isDue: !isGiven && (matters.some(isAlwaysAsked) || forColleague.length > 0),
      hasOwnCheck,
      isCheckDue: hasOwnCheck && !isChecked,
      wasClear: isClear,
      fields: { ...(isGiven && given.fields), ...(isChecked && { overrides, despiteAlert }) },
      noteChecked: outcome => setChecked({ ...outcome, subject: checkSubjectOf(cart) }),
      give: fields => {
        till.change(cart, { prescriptionRef: fields.prescriptionRef });
        setGiven({ subject, fields });
      },
      forget: () => {
        if (isGiven) {
          setGiven(undefined);
        }
        if (isChecked) {
          setChecked(undefined);
        }
      },
    };
  };
};
