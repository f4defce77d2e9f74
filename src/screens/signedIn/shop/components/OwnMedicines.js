import { repeatOf } from '@ambervial/domain/prescriptions/repeats';
import { soonestFirst } from '@ambervial/domain/refills/soonestFirst';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ANSWER_ONLY } from '../../../../api/api';
import { useMyPrescriptionsQuery } from '../../../../api/repeats';
import { Button, Row, Section } from '../../../../components';
import { useNow } from '../../../../hooks/useNow';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';
import { useMedicines } from '../../medicines/useMedicines';
import { useMedicineAdder } from '../useMedicineAdder';
import OwnMedicine from './OwnMedicine';
import ShopWelcome from './ShopWelcome';

const SHOWN_AT_FIRST = 2;

/** The person's medicines, the first to run out first. Someone who has none is welcomed instead. */
const OwnMedicines = ({ pharmacy }) => {
  const { t } = useTranslation();
  const now = useNow();
  const { medicines, query } = useMedicines();
  const { orderedProductIds } = useOpenOrders();
  const { data: prescriptions = [] } = useMyPrescriptionsQuery(undefined, ANSWER_ONLY);
  const add = useMedicineAdder(pharmacy);
  const [showsAll, setShowsAll] = useState(false);
  const isOnOrder = medicine => orderedProductIds.includes(medicine.productId);
  const taken = soonestFirst(medicines, now).sort(
    (one, other) => isOnOrder(one) - isOnOrder(other),
  );
  const hasMore = taken.length > SHOWN_AT_FIRST;

  if (taken.length === 0) {
    return !query.isLoading && <ShopWelcome pharmacy={pharmacy} />;
  }
  return (
    <Section
      title={t('shop.front.medicines')}
      gap={hasMore ? 0 : 3}
      action={
        hasMore && (
          <Button
            kind="link"
            aria-expanded={showsAll}
            label={
              showsAll
                ? t('shop.front.showFewer')
                : t('shop.front.showAll', { total: taken.length })
            }
            onPress={() => setShowsAll(!showsAll)}
          />
        )
      }
    >
      <Row wrap align="stretch">
        {taken.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(medicine => (
          <OwnMedicine
            key={medicine.id}
            medicine={medicine}
            branchId={pharmacy.id}
            repeat={repeatOf(prescriptions, medicine.productId)}
            isOnOrder={isOnOrder(medicine)}
            now={now}
            onRefill={() => add(medicine)}
          />
        ))}
      </Row>
    </Section>
  );
};

export default OwnMedicines;
