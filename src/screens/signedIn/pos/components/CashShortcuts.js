import { likelyNotes, owedAfter } from '@ambervial/domain/sales/settle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { colors, radii, space } from '../../../../styles/theme';

/** Round sums, each of which pays with one tap. */
const CashShortcuts = ({ owed, onPay }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useWorkspace().tenant;

  return (
    <Row wrap gap={2}>
      {likelyNotes(owed, currency).map(amount => (
        <Touchable key={amount} style={styles.note} onPress={() => onPay(amount)}>
          <Text variant="heading">{format.money(amount)}</Text>
          <Text variant="secondary">
            {t('pos.payment.changeOf', {
              change: format.money(owedAfter(owed, [{ amount }]).abs()),
            })}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  note: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 116,
    padding: space(2.5),
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.card,
  },
});

export default CashShortcuts;
