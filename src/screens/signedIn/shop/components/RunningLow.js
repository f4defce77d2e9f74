import { productLabel } from '@ambervial/domain/products/productLabel';
import { runningLow } from '@ambervial/domain/refills/runningLow';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow } from '../../../../hooks/useNow';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';
import { useMedicines } from '../../medicines/useMedicines';
import { describeHomeStock } from '../describeHomeStock';
import { useMedicineAdder } from '../useMedicineAdder';

/** Offers the other medicines that run out soon, to save a second trip. */
const RunningLow = ({ pharmacy, cart }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { medicines } = useMedicines();
  const { orderedProductIds } = useOpenOrders();
  const add = useMedicineAdder(pharmacy);
  const now = useNow();
  const offered = runningLow(
    medicines,
    [...cart.lines.map(line => line.product.id), ...orderedProductIds],
    now,
  );

  return (
    offered.length > 0 && (
      <Section title={t('shop.refill.others')}>
        <Card divided>
          {offered.map(medicine => (
            <ListRow
              key={medicine.id}
              title={productLabel(medicine)}
              subtitle={describeHomeStock(medicine, now, t, format)}
              action={
                <Button
                  kind="secondary"
                  icon="plus"
                  label={t('common.add')}
                  accessibleName={t('shop.refill.addOther', { name: productLabel(medicine) })}
                  onPress={() => add(medicine)}
                />
              }
            />
          ))}
        </Card>
      </Section>
    )
  );
};

export default RunningLow;
