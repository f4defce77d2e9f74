import { isBelowCost } from '@ambervial/domain/prices/belowCost';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChangeProductMutation } from '../../../../api/products';
import { Badge, Button, ListRow, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { space } from '../../../../styles/theme';
import { toast } from '../../../../utils/toast';
import PriceDialog from './PriceDialog';

/** A product whose cost has risen, with the `offer` that keeps its margin if there is one. */
const PriceRow = ({ product, oldCost, newCost, offer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { can, tenant } = useWorkspace();
  const [change] = useChangeProductMutation();
  const [isEditing, setEditing] = useState(false);
  const name = productLabel(product);
  const isLoss = isBelowCost({ ...product, pricesIncludeTax: tenant.pricesIncludeTax }, newCost);

  const describe = ({ price, loosePrice }) =>
    product.sellLoose && loosePrice
      ? t('prices.withLoose', { price: format.money(price), loosePrice: format.money(loosePrice) })
      : format.money(price);
  const save = ({ price, loosePrice }) => change({ id: product.id, price, loosePrice }).unwrap();
  const accept = async () => {
    await save(offer);
    toast(t('prices.nowSellsAt', { name, price: describe(offer) }), {
      action: { label: t('common.undo'), onPress: () => save(product) },
    });
  };

  return (
    <ListRow
      title={name}
      subtitle={t(offer ? 'prices.costRose' : 'prices.costs', {
        oldCost: offer && format.unitCost(oldCost),
        newCost: format.unitCost(newCost),
      })}
    >
      <Row wrap gap={2}>
        <Text variant="secondary">{t('prices.sellsAt', { price: describe(product) })}</Text>
        {isLoss && <Badge tone="danger" label={t('prices.belowCost')} />}
      </Row>
      {can('write', 'inventory') && (
        <Row wrap gap={4} style={styles.buttons}>
          {offer && (
            <Button
              kind="secondary"
              label={t('prices.keepMargin', { price: describe(offer) })}
              onPress={accept}
            />
          )}
          <Button
            kind="link"
            label={t(offer ? 'prices.setAnother' : 'prices.set')}
            onPress={() => setEditing(true)}
          />
        </Row>
      )}
      {isEditing && <PriceDialog product={product} onClose={() => setEditing(false)} />}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  buttons: { paddingTop: space(2), paddingBottom: space(1) },
});

export default PriceRow;
