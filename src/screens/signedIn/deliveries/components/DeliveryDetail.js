import { amountOfLine } from '@ambervial/domain/procurement/priceDelivery';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Column, DetailRow, Divider, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { lineWords, valueWords } from '../lineWords';
import CorrectionHistory from './CorrectionHistory';
import DeliveryBadge from './DeliveryBadge';
import DeliveryPrices from './DeliveryPrices';

const DeliveryDetail = ({ delivery }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useWorkspace().tenant;
  const taxes = delivery.taxes.filter(({ tax }) => Number(tax) > 0);
  const fact = (label, value) => value && <DetailRow label={t(label)} value={value} />;

  return (
    <>
      <Row wrap justify="space-between">
        <Text bold>{delivery.supplierName}</Text>
        <DeliveryBadge delivery={delivery} />
      </Row>
      {fact('deliveries.field.invoiceNo', delivery.invoiceNo)}
      {fact('deliveries.field.invoiceDate', format.date(delivery.invoiceDate))}
      {fact(
        'deliveries.field.dueDate',
        delivery.countsAsPaid ? t('deliveries.countsAsPaid') : format.date(delivery.dueDate),
      )}
      {fact('deliveries.purchaseOrder', delivery.purchaseOrderNumber)}
      {fact(
        'deliveries.bookedBy',
        [delivery.staffName, format.recent(delivery.at)].filter(Boolean).join(' · '),
      )}
      <DeliveryPrices key={delivery.id} delivery={delivery} />
      <Divider />
      {delivery.lines.map(line => (
        <Row key={line.id} accessible align="flex-start">
          <Column grow gap={0.5}>
            <Text bold>{productLabel(line.product)}</Text>
            <Text variant="secondary">{lineWords(line, { t, format })}</Text>
          </Column>
          <Column gap={0.5} align="flex-end">
            <Text>{format.money(amountOfLine(line, currency))}</Text>
            {line.unitCost !== line.costPrice && (
              <Text variant="secondary">
                {t('deliveries.line.each', { cost: format.unitCost(line.unitCost) })}
              </Text>
            )}
          </Column>
        </Row>
      ))}
      {delivery.lines.length > 0 && <Divider />}
      {Number(delivery.discount) > 0 &&
        fact('deliveries.field.discount', format.money(`-${delivery.discount}`))}
      {taxes.length > 0 && fact('deliveries.net', format.money(delivery.net))}
      {taxes.map(({ taxRate, tax }) => (
        <DetailRow
          key={taxRate}
          label={t('deliveries.line.taxRate', { value: valueWords('taxRate', taxRate, format) })}
          value={format.money(tax)}
        />
      ))}
      <DetailRow bold label={t('procurement.total')} value={format.money(delivery.total)} />
      {delivery.corrections.length > 0 && <CorrectionHistory corrections={delivery.corrections} />}
    </>
  );
};

export default DeliveryDetail;
