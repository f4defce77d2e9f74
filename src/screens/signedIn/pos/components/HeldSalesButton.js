import { paymentsOf } from '@ambervial/domain/sales/cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { Badge, Button, Card, Dialog, Icon, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { selectCarts } from '../../../../redux/slices/tillSlice';
import { totalsOf } from '../useOpenCart';
import { useTill } from '../useTill';
import PaidBadge from './PaidBadge';

const HeldSalesButton = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, tenant } = useWorkspace();
  const till = useTill();
  const held = useSelector(
    state => selectCarts(state).filter(cart => cart.isHeld && cart.branchId === branch.id),
    shallowEqual,
  );
  const [isOpen, setOpen] = useState(false);

  const resume = cart => {
    setOpen(false);
    till.open(cart);
  };

  return (
    held.length > 0 && (
      <>
        <Button
          kind="secondary"
          label={t('pos.held.title', { held: held.length })}
          onPress={() => setOpen(true)}
        />
        {isOpen && (
          <Dialog title={t('pos.held.list')} onClose={() => setOpen(false)}>
            <Text tone="muted">{t('pos.held.hint')}</Text>
            <Card divided>
              {held.map(cart => (
                <ListRow
                  key={cart.id}
                  leading={<Icon name="play-circle" tone="brand" />}
                  title={
                    cart.order
                      ? t('pos.cart.order', { number: cart.order.number })
                      : format.recent(cart.startedAt)
                  }
                  subtitle={cart.patient && t('patients.sale.for', { name: cart.patient.fullName })}
                  trailing={<Text bold>{format.money(totalsOf(cart, tenant.currency).total)}</Text>}
                  onPress={() => resume(cart)}
                >
                  <Text variant="secondary" numberOfLines={2}>
                    {cart.lines.map(line => line.name).join(', ')}
                  </Text>
                  {cart.sentPayments ? (
                    <Badge tone="caution" label={t('pos.unanswered')} />
                  ) : (
                    <PaidBadge payments={paymentsOf(cart)} />
                  )}
                </ListRow>
              ))}
            </Card>
          </Dialog>
        )}
      </>
    )
  );
};

export default HeldSalesButton;
