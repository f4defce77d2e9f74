import { useTranslation } from 'react-i18next';
import { useLotTraceQuery } from '../../../../api/recalls';
import {
  Banner,
  DetailRow,
  FigureGroup,
  FigureRow,
  QueryView,
  Row,
  Stat,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { signed } from '../../../../utils/signed';

const LotTrace = ({ productId, batchNo, totalsOnly }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const trace = useLotTraceQuery({ productId, batchNo });

  const storyOf = branch =>
    ['received', 'sold', 'transferred', 'adjusted']
      .filter(figure => branch[figure] !== 0)
      .map(figure =>
        t(`recalls.story.${figure}`, {
          count: branch[figure],
          change: signed(branch[figure], format.number),
        }),
      )
      .join(', ');

  return (
    <QueryView quiet query={trace}>
      {({ branches, suppliers, inTransit, customers, everStocked, lookalikes }) => (
        <>
          {!everStocked && <Banner message={t('recalls.neverStocked', { batchNo })} />}
          {lookalikes.length > 0 && (
            <Banner
              tone="caution"
              message={t('recalls.lookalikes', { batchNo, lots: lookalikes.join(', ') })}
            />
          )}
          <Row wrap gap={2} align="stretch">
            {['received', 'sold', 'remaining'].map(figure => (
              <Stat
                key={figure}
                label={t(`recalls.trace.${figure}`)}
                value={format.number(branches.reduce((sum, branch) => sum + branch[figure], 0))}
              />
            ))}
            <Stat label={t('recalls.trace.customers')} value={format.number(customers)} />
          </Row>
          {!totalsOnly && suppliers.length > 0 && (
            <DetailRow label={t('inventory.supplier')} value={suppliers.join(', ')} />
          )}
          {!totalsOnly && (branches.length > 0 || inTransit > 0) && (
            <FigureGroup title={t('recalls.trace.where')}>
              {branches.map(branch => (
                <FigureRow
                  key={branch.id}
                  title={branch.name}
                  subtitle={storyOf(branch)}
                  figure={format.number(branch.remaining)}
                />
              ))}
              {inTransit > 0 && (
                <FigureRow
                  title={t('recalls.trace.inTransit')}
                  subtitle={t('recalls.trace.heldOnArrival')}
                  figure={format.number(inTransit)}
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
