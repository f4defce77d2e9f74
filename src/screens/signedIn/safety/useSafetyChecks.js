import { quantity } from '@ambervial/domain/schemas/fields';
import { useState } from 'react';
import { useSafetyChecksQuery } from '../../../api/safety';
import { useWorkspace } from '../../../hooks/useWorkspace';

// A quantity that is still being typed must not stop the checks.
const asAsked = ({ orderLineId, productId, prescriptionItemId, units }) => ({
  orderLineId,
  productId,
  prescriptionItemId,
  units: prescriptionItemId ? quantity.safeParse(units).data : undefined,
});

/**
 * Checks `lines` of `{productId, prescriptionItemId, units}` as they change, and holds the pharmacist's reasons.
 * Send `overrides` with the dispensing or the review, and `refetch` if the server refuses it.
 */
export const useSafetyChecks = ({ patientId, orderId, lines }) => {
  const { branch, can } = useWorkspace();
  const [reasons, setReasons] = useState({});
  const skip = !(patientId || orderId) || !can('write', 'patients');
  const query = useSafetyChecksQuery(
    { patientId, orderId, branchId: branch?.id, lines: lines.map(asAsked) },
    { skip },
  );

  // The last answer stays while the lines are checked again, but never for another patient.
  const subject = [patientId, orderId].join();
  const [answeredSubject, setAnsweredSubject] = useState();
  if (query.currentData && answeredSubject !== subject) {
    setAnsweredSubject(subject);
  }
  const answer = answeredSubject === subject ? query.data : undefined;

  const alerts = (answer?.alerts ?? []).map(alert => ({
    ...alert,
    isRecorded: Boolean(alert.reason),
    reason: alert.reason ?? reasons[subject + alert.key],
  }));

  return {
    answer,
    alerts,
    error: query.error,
    isChecked: Boolean(query.currentData) && !query.error,
    isFetching: query.isFetching,
    isWaiting: !skip && !answer && !query.error,
    unanswered: alerts.filter(alert => alert.needsReason && !alert.reason),
    overrides: alerts.filter(alert => alert.reason).map(({ key, reason }) => ({ key, reason })),
    giveReason: ({ key }, reason) => setReasons(given => ({ ...given, [subject + key]: reason })),
    refetch: () => !skip && query.refetch(),
  };
};
