import { interruptsSale } from '@ambervial/domain/safety/tillAlerts';
import { useCartCheckQuery } from '../../../api/safety';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useSafetyChecks } from '../safety/useSafetyChecks';

/** Checks a cart against its patient's record: `checks` for a pharmacist, and a bare `verdict` for anyone else. */
export const useCartChecks = ({ patient, order, lines }, { skip } = {}) => {
  const { branch, can } = useWorkspace();
  const seesAlerts = can('write', 'patients');
  const checks = useSafetyChecks({
    ...(!skip && { patientId: patient.id, orderId: order?.id }),
    lines,
  });
  const verdict = useCartCheckQuery(
    { branchId: branch.id, patientId: patient?.id, productIds: lines.map(line => line.productId) },
    { skip: skip || seesAlerts },
  );
  const query = seesAlerts ? checks : verdict;
  const interrupts = answer =>
    seesAlerts ? answer.alerts.some(interruptsSale) : answer.askPharmacist;
  const clears = ({ data, error }) => Boolean(data) && !error && !interrupts(data);
  const answer = seesAlerts ? checks.isChecked && checks.answer : verdict.currentData;

  return {
    seesAlerts,
    checks,
    verdict,
    isClear: clears({ data: answer, error: query.error }),
    /** Whether the cart has a serious alert, which whoever is at the till cannot answer. */
    needsPharmacist: !seesAlerts && Boolean(verdict.currentData?.needsReason),
    isFetching: query.isFetching,
    /** Asks again, or joins the call that is under way, and gives whether the cart is clear. */
    checkAgain: async () => skip || clears(await query.refetch()),
  };
};
