import { describeQuantity, isNothing } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { usePickListQuery } from '../../../../api/orders';
import { Badge, QueryView, Section } from '../../../../components';
import PickRow from './PickRow';

const Directions = ({ pick: { toAdd, toAddLoose, toOpen, looseQty } }) => {
  const { t } = useTranslation();
  const lacking = { qty: toAdd, looseQty: toAddLoose };

  return (
    <>
      {toOpen === 0 && <Badge label={t('orderQueue.fromOpenPack', { looseQty })} />}
      {toOpen > 0 && <Badge tone="caution" label={t('orderQueue.openPacks', { count: toOpen })} />}
      {!isNothing(lacking) && (
        <Badge
          tone="info"
          label={t('orderQueue.repack.add', { toAdd: describeQuantity(lacking, t) })}
        />
      )}
    </>
  );
};

/** Without a `title`, it lists only what must leave the bag. */
const PickList = ({ orderId, title }) => {
  const { t } = useTranslation();

  return (
    <QueryView query={usePickListQuery(orderId)}>
      {({ items, takeOut }) => (
        <>
          {takeOut.length > 0 && (
            <Section title={t('orderQueue.repack.takeOut')}>
              {takeOut.map(pick => (
                <PickRow key={pick.batchId} pick={pick} icon="minus" tone="danger">
                  {pick.recalled && <Badge tone="danger" label={t('orderQueue.repack.recalled')} />}
                </PickRow>
              ))}
            </Section>
          )}
          {Boolean(title) && items.length > 0 && (
            <Section title={title}>
              {items.map(pick => (
                <PickRow key={pick.batchId} pick={pick} icon="package-variant-closed">
                  {pick.recalled && <Badge tone="danger" label={t('orderQueue.recalled')} />}
                  <Directions pick={pick} />
                </PickRow>
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
};

export default PickList;
