import { Refusal } from '@ambervial/domain/errors';
import { describeDirections } from '@ambervial/domain/prescriptions/describeDirections';
import { isActive } from '@ambervial/domain/prescriptions/draws';
import { nextQuantityOf, unitsToOrder } from '@ambervial/domain/prescriptions/repeats';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Badge, Button, Column, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { fillCart } from '../../../../redux/cartActions';

const PrescribedRow = ({ item, branchId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { scaled } = useLayout();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { name, productId, owedUnits, lastSuppliedAt, waitingUnits } = item;
  const directions = describeDirections(item, t, format);
  const isOnOrder = item.orderedUnits + waitingUnits > 0;

  const refill = async () => {
    const added = await dispatch(fillCart(branchId, [{ productId, ...nextQuantityOf(item) }]));
    if (added.length === 0) {
      throw new Refusal('orders.refusal.notSold', { name });
    }
    navigation.navigate('Checkout', { branchId });
  };

  return (
    <Row wrap padding={4} justify="flex-end">
      <Column gap={1.5} style={[styles.words, { flexBasis: scaled(240) }]}>
        <Text bold>{name}</Text>
        {directions ? <Text>{directions}</Text> : null}
        <Row wrap gap={2}>
          {isActive(item) ? (
            <Badge
              tone="good"
              label={t(lastSuppliedAt ? 'repeats.left' : 'repeats.unused', {
                count: item.repeatsLeft,
              })}
            />
          ) : (
            <Badge tone="muted" label={t(`prescriptions.status.${item.status}`)} />
          )}
          {owedUnits > 0 && <Badge tone="caution" label={t('repeats.list.owed', { owedUnits })} />}
          {isOnOrder && <Badge tone="info" label={t('repeats.list.onOrder')} />}
          {isActive(item) && !item.inShop && (
            <Badge tone="muted" label={t('repeats.list.counterOnly')} />
          )}
          {lastSuppliedAt && waitingUnits === 0 && (
            <Text variant="secondary">
              {t('repeats.lastSupplied', { date: format.date(lastSuppliedAt) })}
            </Text>
          )}
        </Row>
      </Column>
      {unitsToOrder(item) > 0 && !isOnOrder && (
        <Button
          kind="secondary"
          icon="autorenew"
          label={t(lastSuppliedAt ? 'medicines.refill' : 'repeats.list.order')}
          accessibilityHint={name}
          onPress={refill}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 1, maxWidth: '100%' },
});

export default PrescribedRow;
