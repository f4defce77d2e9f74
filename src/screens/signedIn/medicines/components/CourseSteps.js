import { describeUnits } from '@ambervial/domain/regimens/describe';
import { datedSteps } from '@ambervial/domain/regimens/steps';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { colors, space, TOUCH_TARGET } from '../../../../styles/theme';

const DOT = 14;
const MOST_DOTS = 12;

/** An amount at a glance, with a half for any part of one. */
const Dots = ({ units, isDone }) => (
  <Row wrap gap={0.75} aria-hidden style={styles.dots}>
    {Array.from({ length: Math.ceil(units) }, (_, index) => (
      <View
        key={index}
        style={[styles.dot, isDone && styles.done, units - index < 1 && styles.half]}
      />
    ))}
  </Row>
);

const CourseSteps = ({ medicine, today }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, scaled } = useLayout();
  const steps = datedSteps(medicine);
  const hasDots = !isPhone && steps.every(step => step.unitsPerDose <= MOST_DOTS);

  const datesOf = ({ from, to }) =>
    to
      ? [...new Set([from, to])].map(date => format.dayMonth(date)).join(' – ')
      : t('medicines.course.from', { date: format.dayMonth(from) });

  const renderStep = step => {
    const isDone = Boolean(step.to) && step.to < today;
    const isNow = !isDone && step.from <= today;
    return (
      <Row key={step.number} wrap accessible gap={2} style={styles.step}>
        <Text bold={isNow} style={[styles.words, { flexBasis: scaled(130) }]}>
          {datesOf(step)}
        </Text>
        {hasDots && <Dots units={step.unitsPerDose} isDone={isDone} />}
        <Text bold={isNow} style={[styles.words, { flexBasis: scaled(100) }]}>
          {describeUnits(step.unitsPerDose, medicine.unit, t, format)}
        </Text>
        <Row justify="flex-end" style={{ minWidth: scaled(72) }}>
          {isDone && <Badge label={t('medicines.steps.done')} />}
          {isNow && <Badge tone="brand" label={t('medicines.steps.now')} />}
        </Row>
      </Row>
    );
  };

  return (
    <Section gap={1} title={t('medicines.steps.title')}>
      <Card divided>{steps.map(renderStep)}</Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  step: { minHeight: TOUCH_TARGET, paddingVertical: space(2), alignContent: 'center' },
  words: { flexGrow: 1 },
  dots: { width: 100 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: colors.chart[0] },
  half: { width: DOT / 2, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  done: { backgroundColor: colors.fieldBorder },
});

export default CourseSteps;
