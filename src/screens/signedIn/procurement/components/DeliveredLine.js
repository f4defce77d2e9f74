import { outstandingOf } from '@ambervial/domain/procurement/purchaseOrders';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Button, Column, Divider, Row, ToolButton } from '../../../../components';
import LotFields from '../../inventory/components/LotFields';
import LineHeading from '../../products/components/LineHeading';

/** An ordered product with its rows among the form's `lots`, if it has any. */
const DeliveredLine = ({ line, lots }) => {
  const { t } = useTranslation();
  const rows = lots.fields.flatMap(({ id, productId }, index) =>
    productId === line.productId ? { id, index } : [],
  );

  return (
    rows.length > 0 && (
      <Column gap={4} role="group" aria-label={productLabel(line)}>
        <Divider />
        <LineHeading line={line} note={t('procurement.toCome', { units: outstandingOf(line) })}>
          <ToolButton icon="plus" label={t('procurement.addLot')} onPress={() => lots.add(line)} />
        </LineHeading>
        {rows.map(({ id, index }) => (
          <Column key={id} gap={0}>
            <LotFields abreast prefix={`lines.${index}.`} product={line} />
            {rows.length > 1 && (
              <Row justify="flex-end">
                <Button
                  kind="link"
                  label={t('procurement.removeLot')}
                  onPress={() => lots.remove(index)}
                />
              </Row>
            )}
          </Column>
        ))}
      </Column>
    )
  );
};

export default DeliveredLine;
