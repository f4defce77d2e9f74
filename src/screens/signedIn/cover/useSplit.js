import { splitSale } from '@ambervial/domain/insurance/splitSale';
import { useTranslation } from 'react-i18next';
import { useCoverQuery } from '../../../api/insurers';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { describeLapse } from './describeCover';

/**
 * The `query` for a patient's cover. If they have one, also the `cover`, any `lapse` in words, the `split` of priced
 * lines, and any `insurerPayment` to send with the sale.
 */
export const useSplit = (patientId, { lines, uncovered }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { currency } = useWorkspace().tenant;
  const query = useCoverQuery(patientId, { skip: !patientId });
  const cover = query.currentData?.cover;

  if (!cover) {
    return { query, isLoading: query.isFetching && !query.currentData && !query.error };
  }
  const split = splitSale({ lines, cover, uncovered, today }, currency);
  const insurerPayment = { method: 'insurance', insurerId: cover.insurerId, amount: split.insurer };
  return {
    query,
    cover,
    split,
    lapse: describeLapse(cover, today, t, format),
    ...(split.insurer > 0 && { insurerPayment }),
  };
};
