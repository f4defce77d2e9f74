import { roundedTotalOf } from '@ambervial/domain/sales/cashRounding';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { saleReceipt } from '../../../../api/receipts';
import {
  Button,
  Column,
  EmptyState,
  ReceiptButtons,
  Row,
  Scroll,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** Fills the cart's place between sales. The last sale's change stays in view until the next scan. */
const TillReady = ({ lastSale: sale }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Column grow role="status">
      <Scroll>
        {sale ? (
          <EmptyState
            icon="check-circle"
            tone="good"
            title={t('pos.sold.title')}
            message={t('pos.sold.summary', {
              receiptNo: sale.receiptNo,
              total: format.money(roundedTotalOf(sale)),
            })}
            action={
              <>
                {Number(sale.change) > 0 && (
                  <Text variant="figure" align="center">
                    {t('pos.payment.changeOf', { change: format.money(sale.change) })}
                  </Text>
                )}
                <Row wrap gap={2} justify="center">
                  <Button
                    kind="secondary"
                    label={t('pos.sold.receipt')}
                    onPress={() => navigation.navigate('Receipt', { saleId: sale.id })}
                  />
                  <ReceiptButtons receipt={saleReceipt(sale, t)} />
                </Row>
              </>
            }
          />
        ) : (
          <EmptyState icon="basket" title={t('pos.cart.empty')} message={t('pos.cart.emptyHint')} />
        )}
      </Scroll>
    </Column>
  );
};

export default TillReady;
