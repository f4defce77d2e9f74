import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Screen, Scroll, Tabs } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { colors, space } from '../../../../styles/theme';
import { useCartFact } from '../useOpenCart';

/** Lays the till out: the cart is beside the products in landscape, under them in portrait, and a tab on a phone. */
const TillFrame = ({
  notice,
  refusal,
  finder,
  lines,
  summary,
  chargeButton,
  lastSaleId,
  children,
  ...titleBar
}) => {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  const lineCount = useCartFact(cart => isPhone && cart?.lines.length);
  const [tab, setTab] = useState('products');
  useEffect(() => setTab(lastSaleId ? 'cart' : 'products'), [lastSaleId]);

  const tabs = [
    { value: 'products', label: t('pos.products') },
    { value: 'cart', label: t('pos.cart.title'), count: lineCount },
  ];
  const payment = summary && (
    <Column gap={2}>
      {summary}
      {chargeButton}
    </Column>
  );

  return (
    <Screen
      fixed
      {...titleBar}
      tabs={isPhone && <Tabs options={tabs} value={tab} onChange={setTab} />}
      footer={isPhone && chargeButton}
      aside={
        isWide && (
          <Column gap={2} style={styles.beside}>
            {lines}
            {payment}
          </Column>
        )
      }
    >
      {notice}
      {isPhone && tab === 'cart' ? (
        <>
          {refusal}
          <Card grow style={styles.tab}>
            {lines}
            {summary}
          </Card>
        </>
      ) : (
        finder
      )}
      {!isWide && !isPhone && (
        <Card gap={5} style={styles.below}>
          {lines}
          {payment && (
            <Scroll style={styles.payment} contentStyle={styles.atFoot}>
              {payment}
            </Scroll>
          )}
        </Card>
      )}
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  beside: {
    width: 420,
    padding: space(4),
    paddingTop: space(2.5),
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
  below: { flexDirection: 'row', height: 420, maxHeight: '50%', paddingTop: space(1) },
  payment: { flexGrow: 0, flexShrink: 0, width: 296 },
  atFoot: { justifyContent: 'flex-end' },
  tab: { paddingTop: space(1) },
});

export default TillFrame;
