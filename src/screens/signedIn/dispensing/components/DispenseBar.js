import { pricePlans } from '@ambervial/domain/prescriptions/planSupply';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Column, ConfirmDialog, Row, Text } from '../../../../components';
import TotalNote from '../../../../components/orders/TotalNote';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { describeSplit } from '../../cover/describeCover';
import { useSplit } from '../../cover/useSplit';
import OverrideDialog from '../../safety/components/OverrideDialog';
import BarNotices from './BarNotices';

const isSettled = plan =>
  plan.quantity && !plan.drawRefusal && !plan.packRefusal && !plan.hasChanged;

/** The total, and the ways to finish. */
const DispenseBar = ({ dispensing, patientId, isCreated }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, scaled } = useLayout();
  const [asked, setAsked] = useState();
  const [endingToConfirm, setEndingToConfirm] = useState();
  const { plans, checks, scans, isFrozen, wouldDropPaper, end } = dispensing;
  const totals = pricePlans(plans, useWorkspace().tenant);
  const { split, lapse } = useSplit(patientId, totals);
  const isInsured = split?.insurer > 0;
  const count = plans.filter(plan => plan.quantity?.unitsNow > 0).length;
  // Some may be scrolled out of view.
  const alerts = checks.alerts.filter(alert => alert.severity !== 'note').length;
  const hasGraveAlert = checks.unanswered.length > 0;
  const isAllOwed =
    count === 0 && plans.length > 0 && plans.every(plan => plan.isShort && plan.owed > 0);
  const isReady =
    plans.length > 0 && plans.every(isSettled) && checks.isChecked && scans.isClear && !isCreated;
  const Total = isPhone ? Row : Column;

  const finish = name => (wouldDropPaper() && !isFrozen ? setEndingToConfirm(name) : end(name));
  const ending = name => ({
    label: t(`dispensing.${name}`),
    grow: isPhone,
    disabled: !isReady && !isFrozen,
    onPress: () =>
      checks.unanswered.length > 0 && !isFrozen ? setAsked(checks.unanswered[0]) : finish(name),
  });

  return (
    <Card padding={isPhone ? 3 : 4}>
      <BarNotices dispensing={dispensing} />
      {lapse && (
        <Text variant="secondary" tone="caution">
          {lapse}
        </Text>
      )}
      <Row wrap gap={isPhone ? 2 : 3} justify="flex-end">
        <Total
          accessible
          wrap={isPhone}
          gap={0}
          justify="space-between"
          style={isPhone ? styles.line : [styles.total, { flexBasis: scaled(180) }]}
        >
          <Text variant="secondary">
            {isInsured ? describeSplit(split, t, format) : t('dispensing.itemsNow', { count })}
          </Text>
          <Row wrap gap={2}>
            <Text variant="title" style={styles.amount}>
              {format.money(totals.total)}
            </Text>
            {alerts > 0 && (
              <Badge
                tone={hasGraveAlert ? 'danger' : 'caution'}
                label={t('dispensing.alerts', { count: alerts })}
              />
            )}
          </Row>
          <TotalNote totals={isInsured ? { ...totals, cashRounding: null } : totals} />
        </Total>
        {isAllOwed ? (
          <Button
            icon="printer"
            {...ending('owe')}
            label={t('owings.oweAll')}
            onPress={() => finish('owe')}
          />
        ) : (
          <>
            <Button kind="secondary" {...ending('setAside')} />
            <Button icon="printer" {...ending('pay')} />
          </>
        )}
      </Row>
      {asked && (
        <OverrideDialog checks={checks} alert={asked} onClose={() => setAsked(undefined)} />
      )}
      {endingToConfirm && (
        <ConfirmDialog
          title={t('dispensing.dropPaper.title')}
          message={t('dispensing.dropPaper.message')}
          confirmLabel={t('dispensing.dropPaper.confirm')}
          onConfirm={() => end(endingToConfirm)}
          onClose={() => setEndingToConfirm(undefined)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
  amount: { flexShrink: 0 },
  line: { width: '100%' },
});

export default DispenseBar;
