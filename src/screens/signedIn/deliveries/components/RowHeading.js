import { priceRows } from '@ambervial/domain/procurement/priceRows';
import { outstandingOf } from '@ambervial/domain/procurement/purchaseOrders';
import { hasLots } from '@ambervial/domain/products/kinds';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, Panes, Row, Text, ToolButton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import LineHeading from '../../products/components/LineHeading';
import ProductPicker from '../../products/components/ProductPicker';

const RowAmount = ({ index }) => {
  const format = useFormat();
  const row = useWatch({ name: `lines.${index}` });
  const { lines, net } = priceRows(row ? [row] : [], null, useWorkspace().tenant.currency);

  return lines.length > 0 && <Text bold>{format.money(net)}</Text>;
};

/** A row's product and amount. A file's row that matched no product asks for one instead. */
const RowHeading = ({ row: { index, productId, product, source }, rows, order, name }) => {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const ordered = order?.lines.find(line => line.productId === productId);
  const fileLine = source && t('deliveries.file.line', source);
  const pick = () => setPicking(true);
  const remove = () => rows.remove(index);

  return (
    <>
      {product ? (
        <Panes compact gap={2} weights={[2, 3]}>
          <LineHeading
            line={product}
            note={ordered ? t('procurement.toCome', { units: outstandingOf(ordered) }) : fileLine}
          />
          <Row wrap justify="flex-end">
            <RowAmount index={index} />
            {hasLots(product) && (
              <ToolButton
                icon="plus"
                label={t('deliveries.addLot')}
                onPress={() => rows.addLot(index)}
              />
            )}
            <Row gap={0}>
              <IconButton
                icon="swap-horizontal"
                tone="muted"
                label={t('deliveries.changeProduct', { name })}
                onPress={pick}
              />
              <IconButton
                icon="delete-outline"
                tone="muted"
                label={t('products.lines.remove', { name })}
                onPress={remove}
              />
            </Row>
          </Row>
        </Panes>
      ) : (
        <Banner
          tone="caution"
          title={fileLine}
          message={t('deliveries.file.noMatch')}
          action={
            <Row wrap gap={4}>
              <Button kind="link" label={t('deliveries.file.leaveOut')} onPress={remove} />
              <Button kind="secondary" label={t('products.choose')} onPress={pick} />
            </Row>
          }
        />
      )}
      {isPicking && (
        <ProductPicker
          currentId={productId}
          initialSearch={name.split(' ')[0]}
          onPick={picked => rows.changeProduct(index, picked)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default RowHeading;
