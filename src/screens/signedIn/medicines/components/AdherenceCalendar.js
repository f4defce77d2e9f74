import { statusOfDay, tallyDoses } from '@ambervial/domain/medicines/adherence';
import { weekdayName } from '@ambervial/domain/regimens/describe';
import { WEEKDAYS } from '@ambervial/domain/schemas/regimens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { colors, radii, tones, TOUCH_TARGET } from '../../../../styles/theme';
import { DOSE_LOOKS } from '../doseLooks';

const COUNTED = ['taken', 'skipped', 'missed'];

const AdherenceCalendar = ({ days, firstWeekday, today, value, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const tally = tallyDoses(days.flatMap(day => day.doses));

  const renderDay = ({ date, doses }) => {
    const status = statusOfDay(doses);
    const { tone = 'muted', icon } = DOSE_LOOKS[status] ?? {};
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={date === value}
        label={`${format.longDay(date)}, ${t(status ? `medicines.status.${status}` : 'medicines.history.noDoses')}`}
        onPress={() => onChange(date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            status && { backgroundColor: tones[tone].tint },
            date === today && styles.today,
            date === value && styles.chosen,
          ]}
        >
          <Text variant="secondary" tone={tone} bold={Boolean(status)}>
            {Number(date.slice(-2))}
          </Text>
          {icon && <Icon name={icon} tone={tone} size={16} />}
        </View>
      </Touchable>
    );
  };

  return (
    <Column>
      {tally.due > 0 && (
        <Text>
          {t('medicines.history.share', {
            share: format.percent(tally.share),
            taken: tally.taken,
            count: tally.due,
          })}
        </Text>
      )}
      {tally.extra > 0 && <Text>{t('medicines.history.extra', { count: tally.extra })}</Text>}
      <Row
        wrap
        gap={0}
        align="stretch"
        role="radiogroup"
        aria-label={t('medicines.history.calendar')}
      >
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            aria-hidden
            variant="badge"
            tone="muted"
            align="center"
            style={styles.cell}
          >
            {weekdayName(weekday, format)}
          </Text>
        ))}
        {WEEKDAYS.slice(0, firstWeekday - 1).map(weekday => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map(renderDay)}
      </Row>
      <Row wrap gap={4}>
        {COUNTED.map(status => (
          <Row key={status} gap={1}>
            <Icon name={DOSE_LOOKS[status].icon} tone={DOSE_LOOKS[status].tone} size={16} />
            <Text variant="secondary">{t(`medicines.status.${status}`)}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  cell: { width: '14.28%', padding: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingTop: 4,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  today: { borderColor: colors.fieldBorder },
  chosen: { borderColor: colors.brandText },
});

export default AdherenceCalendar;
