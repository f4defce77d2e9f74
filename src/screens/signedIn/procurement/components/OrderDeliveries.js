import { deliveryLabel } from '@ambervial/domain/procurement/deliveryLabel';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** What each of an order's deliveries charged, tax included. */
const OrderDeliveries = ({ deliveries }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Column gap={0}>
      {deliveries.map(delivery => (
        <Row key={delivery.id} wrap gap={1}>
          <Button
            kind="link"
            icon="truck-delivery"
            label={`${deliveryLabel(delivery, t)} · ${format.date(delivery.invoiceDate)}`}
            onPress={() => navigation.navigate('Delivery', { id: delivery.id })}
          />
          <Text style={styles.amount}>{format.money(delivery.total)}</Text>
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
});

export default OrderDeliveries;
