import { describeQuantity, isNothing, sumQuantities } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useLotTraceQuery } from '../../../../api/recalls';
import {
  Banner,
  DetailRow,
  FigureGroup,
  FigureRow,
  QueryView,
  Stat,
  Tiles,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { describeChange } from '../../batches/describeChange';

const quantityIn = (row, figure) => ({ qty: row[figure], looseQty: row[`${figure}Loose`] });

const LotTrace = ({ productId, batchNo, totalsOnly }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const trace = useLotTraceQuery({ productId, batchNo });
  const inTransit = quantityIn(trace.currentData ?? {}, 'inTransit');

  const storyOf = branch =>
    ['received', 'sold', 'transferred', 'adjusted']
      .map(figure => [figure, quantityIn(branch, figure)])
      .filter(([, quantity]) => !isNothing(quantity))
      .map(([figure, quantity]) =>
        t(`recalls.story.${figure}`, {
          count: quantity.qty + quantity.looseQty,
          quantity: describeQuantity(quantity, t),
          change: describeChange(quantity, t),
        }),
      )
      .join(', ');

  return (
    <QueryView quiet query={trace}>
      {({ branches, suppliers, customers, everStocked, lookalikes }) => (
        <>
          {!everStocked && <Banner message={t('recalls.neverStocked', { batchNo })} />}
          {lookalikes.length > 0 && (
            <Banner
              tone="caution"
              message={t('recalls.lookalikes', { batchNo, lots: lookalikes.join(', ') })}
            />
          )}
          <Tiles tileWidth={130}>
            {['received', 'sold', 'remaining'].map(figure => (
              <Stat
                key={figure}
                label={t(`recalls.trace.${figure}`)}
                value={describeQuantity(
                  sumQuantities(branches.map(branch => quantityIn(branch, figure))),
                  t,
                )}
              />
            ))}
            <Stat label={t('recalls.trace.customers')} value={format.number(customers)} />
          </Tiles>
          {!totalsOnly && suppliers.length > 0 && (
            <DetailRow label={t('inventory.supplier')} value={suppliers.join(', ')} />
          )}
          {!totalsOnly && (branches.length > 0 || !isNothing(inTransit)) && (
            <FigureGroup title={t('recalls.trace.where')}>
              {branches.map(branch => (
                <FigureRow
                  key={branch.id}
                  title={branch.name}
                  subtitle={storyOf(branch)}
                  figure={describeQuantity(quantityIn(branch, 'remaining'), t)}
                />
              ))}
              {!isNothing(inTransit) && (
                <FigureRow
                  title={t('recalls.trace.inTransit')}
                  subtitle={t('recalls.trace.heldOnArrival')}
                  figure={describeQuantity(inTransit, t)}
                />
              )}
            </FigureGroup>
          )}
        </>
      )}
    </QueryView>
  );
};

export default LotTrace;
