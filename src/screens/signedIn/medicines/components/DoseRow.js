import { describeDose } from '@ambervial/domain/medicines/describe';
import { isLogged, timeTaken } from '@ambervial/domain/medicines/doses';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { dateIn } from '@ambervial/domain/time';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Badge, Button, Column, IconButton, Row, Text } from '../../../../components';
import MedicineTile from '../../../../components/regimens/MedicineTile';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { space, TOUCH_TARGET } from '../../../../styles/theme';
import { DOSE_LOOKS } from '../doseLooks';
import { useDoseActions } from '../useDoseActions';
import DoseDialog from './DoseDialog';

/**
 * One dose and what can be done about it. `brief` leaves the name out, for a pane about one medicine, unless the dose
 * had another. In a list about `today`, a dose of an earlier day says so.
 */
const DoseRow = ({ dose, today, brief, readOnly }) => {
  const { scaled, isPhone } = useLayout();
  const { t } = useTranslation();
  const format = useFormat();
  const { take, skip, undo, logAs } = useDoseActions()(dose);
  const [isCorrecting, setCorrecting] = useState(false);
  const isEarlierDay = today && dateIn(dose.scheduledAt, format.timeZone) < today;
  const time = (isEarlierDay ? format.recent : format.time)(dose.scheduledAt);
  const name = productLabel(dose);
  const about = `${name}, ${time}`;
  const takenAt = timeTaken(dose);
  const status =
    takenAt && (dose.planned || dose.takenAt)
      ? t('medicines.takenAtTime', { time: format.time(takenAt) })
      : t(`medicines.status.${dose.status}`);
  const note = dose.plannedUnits
    ? t('medicines.insteadOf', { amount: describeUnits(dose.plannedUnits, dose.unit, t, format) })
    : dose.skipReason && t(`medicines.skipReason.${dose.skipReason}`);
  const badge = dose.status !== 'upcoming' && (
    <Badge tone={DOSE_LOOKS[dose.status].tone} label={status} />
  );

  return (
    <Row
      wrap
      role="group"
      aria-label={about}
      justify="flex-end"
      style={[styles.row, !brief && styles.inset]}
    >
      <Row style={[styles.words, { flexBasis: scaled(brief ? 230 : 320) }]}>
        {!brief && !isPhone && (
          <MedicineTile unit={dose.unit} color={dose.medicine.color} size={44} />
        )}
        {!isEarlierDay && (
          <Text bold style={styles.time}>
            {time}
          </Text>
        )}
        <Column grow gap={0}>
          {isEarlierDay && <Text bold>{time}</Text>}
          {(!brief || name !== productLabel(dose.medicine)) && <Text>{name}</Text>}
          <Text variant="heading">{describeDose(dose, t, format)}</Text>
          {note && <Text variant="secondary">{note}</Text>}
          {isPhone && badge}
          {dose.waiting && (
            <Text variant="secondary" tone="info">
              {t('medicines.waiting')}
            </Text>
          )}
        </Column>
        {!isPhone && badge}
      </Row>
      {isLogged(dose) && (
        <Row gap={1}>
          <IconButton
            icon="pencil"
            tone="brand"
            label={t('medicines.details.open')}
            accessibilityHint={about}
            onPress={() => setCorrecting(true)}
          />
          <Button kind="link" accessibilityHint={about} {...undo} />
        </Row>
      )}
      {isCorrecting && (
        <DoseDialog dose={dose} onSave={logAs} onClose={() => setCorrecting(false)} />
      )}
      {!isLogged(dose) && !readOnly && (
        <Row wrap gap={4}>
          <Button kind="link" accessibilityHint={about} {...skip} />
          <Button
            kind={dose.status === 'overdue' ? 'primary' : 'secondary'}
            accessibilityHint={about}
            {...take}
          />
        </Row>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: space(3), rowGap: 0 },
  inset: { paddingHorizontal: space(4) },
  words: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET },
  time: { flexShrink: 0 },
});

// Every dose is worked out anew when one is logged.
const isSameRow = ({ dose, ...row }, { dose: nextDose, ...nextRow }) =>
  shallowEqual(dose, nextDose) && shallowEqual(row, nextRow);

export default memo(DoseRow, isSameRow);
