import { amountsOn } from '@ambervial/domain/regimens/amounts';
import { describeDays, describeUnits } from '@ambervial/domain/regimens/describe';
import { isEveryDay } from '@ambervial/domain/regimens/doseDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, space } from '../../styles/theme';
import Text from '../display/Text';
import Row from '../layout/Row';

/** When and how much, as of a `date`, with any `children` after it on the same lines. */
const RegimenChips = ({ regimen, date, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const days = !isEveryDay(regimen) && describeDays(regimen, t, format);
  const doses =
    regimen.schedule === 'as_needed'
      ? [{ time: '', units: regimen.unitsPerDose }]
      : amountsOn(regimen, date);

  return (
    <Row wrap gap={2} style={styles.row}>
      {doses.map(({ time, units }) => (
        <View key={time} style={styles.chip}>
          <Text>
            {[days, time].filter(Boolean).join(', ')}{' '}
            <Text variant="heading">{describeUnits(units, regimen.unit, t, format)}</Text>
          </Text>
        </View>
      ))}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { rowGap: space(1), paddingTop: space(0.5) },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space(2.5),
    paddingVertical: space(0.75),
    borderRadius: radii.chip,
    backgroundColor: colors.page,
  },
});

export default RegimenChips;
