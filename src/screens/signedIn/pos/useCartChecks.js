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
  const interrupts = seesAlerts
    ? checks.alerts.some(interruptsSale)
    : verdict.currentData?.askPharmacist;
  const isAnswered = seesAlerts ? checks.isChecked : Boolean(verdict.currentData) && !verdict.error;

  return {
    ...{ seesAlerts, checks, verdict, interrupts },
    isClear: isAnswered && !interrupts,
    refetch: () => {
      if (!skip) {
        (seesAlerts ? checks : verdict).refetch();
      }
    },
  };
};
