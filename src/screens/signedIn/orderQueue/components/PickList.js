import { packLabel } from '@ambervial/domain/products/packLabel';
import { useTranslation } from 'react-i18next';
import { usePickListQuery } from '../../../../api/orders';
import { Badge, Column, IconTile, QueryView, Row, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const PickList = ({ orderId, title }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const picks = usePickListQuery(orderId);

  return (
    <Section title={title}>
      <QueryView query={picks}>
        {({ items }) =>
          items.map(({ batchId, name, batchNo, expiry, qty, recalled, form, packSize }) => (
            <Row key={batchId} accessible>
              <IconTile icon="inventory-2" size={44} />
              <Column grow gap={0.5}>
                <Text bold>
                  {[name, packLabel({ form, packSize })].filter(Boolean).join(' · ')}
                </Text>
                <Text variant="secondary">
                  {t('orderQueue.lot', { batchNo, expiry: format.date(expiry) })}
                </Text>
                {recalled && <Badge tone="danger" label={t('orderQueue.recalled')} />}
              </Column>
              <Text variant="title">{`× ${format.number(qty)}`}</Text>
            </Row>
          ))
        }
      </QueryView>
    </Section>
  );
};

export default PickList;
