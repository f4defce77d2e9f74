import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Text from '../display/Text';
import Column from '../layout/Column';
import Divider from '../layout/Divider';
import Row from '../layout/Row';
import OrderLine from './OrderLine';
import TotalNote from './TotalNote';

const OrderLines = ({ order }) => {
  const { lines, total, currency } = order;
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Column>
      {lines.map(line => (
        <Fragment key={line.id}>
          <OrderLine line={line} currency={currency} />
          <Divider />
        </Fragment>
      ))}
      <Row accessible wrap justify="space-between">
        <Text variant="heading">{t('orderQueue.total')}</Text>
        <Text variant="title">{format.money(total, currency)}</Text>
      </Row>
      <TotalNote totals={order} align="right" />
    </Column>
  );
};

export default OrderLines;
