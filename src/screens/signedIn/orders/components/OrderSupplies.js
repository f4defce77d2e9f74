import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Section, Text } from '../../../../components';
import { useSupplyCards } from '../useSupplyCards';

const OrderSupplies = ({ orderId }) => {
  const { t } = useTranslation();
  const { cards } = useSupplyCards(orderId);

  return (
    cards.length > 0 && (
      <Section title={t('orders.supply.atHome')}>
        {cards.map(({ key, title, subtitle, action }) => (
          <Row key={key}>
            <Column grow gap={0.5}>
              <Text>{title}</Text>
              <Text variant="secondary">{subtitle}</Text>
            </Column>
            <Button kind="secondary" {...action} accessibleName={`${action.label}: ${title}`} />
          </Row>
        ))}
      </Section>
    )
  );
};

export default OrderSupplies;
