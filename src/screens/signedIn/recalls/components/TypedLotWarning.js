import { LIMITS } from '@ambervial/domain/limits';
import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { useWatch } from 'react-hook-form';
import { itemsOf } from '../../../../api/api';
import { useRecallsInfiniteQuery } from '../../../../api/recalls';
import RecalledLotsBanner from './RecalledLotsBanner';

/** Warns as soon as the form's productId and batchNo, each after `prefix`, name a recalled lot. */
const TypedLotWarning = ({ prefix }) => {
  const [productId, typed = ''] = useWatch({ name: [`${prefix}productId`, `${prefix}batchNo`] });
  const batchNo = typed.trim();
  const { currentData } = useRecallsInfiniteQuery(
    { productId, limit: LIMITS.pageSize },
    { skip: !batchNo },
  );

  return (
    <RecalledLotsBanner
      lots={itemsOf(currentData).filter(
        recall => !recall.liftedAt && isSameLot(recall, { batchNo }),
      )}
    />
  );
};

export default TypedLotWarning;
