import { useTranslation } from 'react-i18next';
import { Banner, Card, DetailRow, Row, Text } from '../../../../components';
import CashSteps from '../../../../components/cash/CashSteps';
import { useFormat } from '../../../../hooks/useFormat';
import { useShiftHours } from '../useShiftHours';

/** A shift's float, and its other figures once it is counted. The children are its buttons. */
const DrawerCard = ({ shift, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hoursOf = useShiftHours();

  return (
    <Card>
      <Text bold>{hoursOf(shift)}</Text>
      {shift.floatSource === 'safe' && (
        <Text variant="secondary">{t('shifts.source.wasSafe')}</Text>
      )}
      {shift.endedAt ? (
        <>
          <CashSteps till={shift} />
          {shift.countedBy !== shift.membershipId && (
            <Text variant="secondary">{t('shifts.count.by', { name: shift.counterName })}</Text>
          )}
          {shift.note && <Banner icon="text" message={shift.note} />}
        </>
      ) : (
        <>
          <DetailRow
            label={t('finance.step.openingFloat')}
            value={format.money(shift.openingFloat)}
          />
          <Banner icon="eye-off" message={t('shifts.count.blind')} />
        </>
      )}
      <Row wrap>{children}</Row>
    </Card>
  );
};

export default DrawerCard;
