import { ANSWER_ONLY } from '../../../api/api';
import { useNewAlertsQuery } from '../../../api/safety';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** What has come up while an order waited, for a pharmacist. It goes on record, so ask only for an order that is open. */
export const useNewAlerts = order => {
  const { can } = useWorkspace();
  const skip = order?.status !== 'ready' || !order.patientId || !can('write', 'patients');
  return useNewAlertsQuery(order?.id, { ...ANSWER_ONLY, skip }).currentData ?? [];
};
