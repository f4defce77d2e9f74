import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Column, Screen, Scroll, Tabs } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { colors, space } from '../../../../styles/theme';
import { useCartFact } from '../useOpenCart';

// From this height, a cart in portrait has room for its payment under its lines.
const TALL = 1100;

/** Lays the till out: the cart is beside the products in landscape, under them in portrait, and a tab on a phone. */
const TillFrame = ({
  notice,
  refusal,
  finder,
  lines,
  summary,
  chargeButton,
  betweenSales,
  lastSaleId,
  children,
  ...titleBar
}) => {
  const { t } = useTranslation();
  const { isWide, isPhone, scaled } = useLayout();
  const isTall = useWindowDimensions().height >= scaled(TALL);
  const lineCount = useCartFact(cart => isPhone && cart?.lines.length);
  const [tab, setTab] = useState('products');
  useEffect(() => setTab(lastSaleId ? 'cart' : 'products'), [lastSaleId]);

  const tabs = [
    { value: 'products', label: t('pos.products') },
    { value: 'cart', label: t('pos.cart.title'), count: lineCount },
  ];
  const payment = (summary || betweenSales) && (
    <Column gap={2}>
      {summary}
      {chargeButton}
      {betweenSales}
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
          <Column gap={1} style={styles.beside}>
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
            {betweenSales}
          </Card>
        </>
      ) : (
        finder
      )}
      {!isWide && !isPhone && (
        <Card gap={isTall ? 1 : 5} style={[styles.below, !isTall && styles.abreast]}>
          {lines}
          {payment && (
            <Scroll
              style={isTall ? styles.paymentUnder : styles.paymentBeside}
              contentStyle={styles.atFoot}
            >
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
    width: 456,
    padding: space(4),
    paddingTop: space(2.5),
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
  below: { height: '58%', paddingTop: space(1) },
  abreast: { flexDirection: 'row', height: 420, maxHeight: '50%' },
  paymentUnder: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  paymentBeside: { flexGrow: 0, flexShrink: 0, width: 296 },
  atFoot: { justifyContent: 'flex-end' },
  tab: { paddingTop: space(1) },
});

export default TillFrame;
