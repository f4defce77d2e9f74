import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, IconTile, Row, Text } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { colors, space } from '../../../../styles/theme';

const FACT_ICONS = { address: 'map-marker', hours: 'clock-outline', phone: 'phone' };

const ShopWelcome = ({ pharmacy }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const facts = Object.keys(FACT_ICONS).filter(fact => pharmacy[fact]);

  return (
    <Card padding={5} style={styles.card}>
      <Row gap={5}>
        {!isPhone && <IconTile icon="mortar-pestle-plus" size={80} />}
        <Column grow gap={1}>
          <Text variant="title" role="heading" aria-level={2}>
            {t(
              pharmacy.deliveryEnabled ? 'shop.front.welcomeDelivery' : 'shop.front.welcomePickup',
            )}
          </Text>
          <Text>{t('shop.front.welcomeHint')}</Text>
          <Row wrap style={styles.facts}>
            {facts.map(fact => (
              <Row key={fact} gap={1} style={styles.fact}>
                <Icon name={FACT_ICONS[fact]} size={18} />
                <Text variant="secondary" tone="plain">
                  {pharmacy[fact]}
                </Text>
              </Row>
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: colors.rail },
  facts: { rowGap: space(1), columnGap: space(4) },
  fact: { maxWidth: '100%' },
});

export default ShopWelcome;
