import { describeDose } from '@ambervial/domain/medicines/describe';
import { isLogged } from '@ambervial/domain/medicines/doses';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { dateIn } from '@ambervial/domain/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Badge, Button, Column, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { space, TOUCH_TARGET } from '../../../../styles/theme';
import { DOSE_LOOKS } from '../doseLooks';
import { useDoseActions } from '../useDoseActions';

/**
 * One dose and what can be done about it. `brief` leaves the name out, for a pane about one medicine, unless the dose
 * had another. In a list about `today`, a dose of an earlier day says so.
 */
const DoseRow = ({ dose, today, brief, readOnly }) => {
  const { scaled } = useLayout();
  const { t } = useTranslation();
  const format = useFormat();
  const { take, skip, undo } = useDoseActions()(dose);
  const isEarlierDay = today && dateIn(dose.scheduledAt, format.timeZone) < today;
  const time = (isEarlierDay ? format.recent : format.time)(dose.scheduledAt);
  const name = productLabel(dose);
  const amount = describeDose(dose, t, format);
  const about = `${name}, ${time}`;

  return (
    <Row
      wrap
      role="group"
      aria-label={about}
      justify="flex-end"
      style={[styles.row, !brief && styles.inset]}
    >
      <Row style={[styles.words, { flexBasis: scaled(brief ? 190 : 250) }]}>
        {!isEarlierDay && (
          <Text bold style={styles.time}>
            {time}
          </Text>
        )}
        <Column grow gap={0}>
          {isEarlierDay && <Text bold>{time}</Text>}
          {(!brief || name !== productLabel(dose.medicine)) && <Text>{name}</Text>}
          <Text variant="secondary">{amount}</Text>
          {dose.waiting && (
            <Text variant="secondary" tone="info">
              {t('medicines.waiting')}
            </Text>
          )}
        </Column>
        {dose.status !== 'upcoming' && (
          <Badge tone={DOSE_LOOKS[dose.status].tone} label={t(`medicines.status.${dose.status}`)} />
        )}
        {isLogged(dose) && <Button kind="link" accessibilityHint={about} {...undo} />}
      </Row>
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
  row: { paddingVertical: space(2), rowGap: 0 },
  inset: { paddingHorizontal: space(4) },
  words: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET },
  time: { flexShrink: 0 },
});

// Every dose is worked out anew when one is logged.
const isSameRow = ({ dose, ...row }, { dose: nextDose, ...nextRow }) =>
  shallowEqual(dose, nextDose) && shallowEqual(row, nextRow);

export default memo(DoseRow, isSameRow);
