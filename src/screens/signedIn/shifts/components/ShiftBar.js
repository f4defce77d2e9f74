import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenShiftQuery } from '../../../../api/shifts';
import { Button, Divider, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';

/** Stands at the foot of the till between sales. */
const ShiftBar = ({ onStart }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const { currentData } = useOpenShiftQuery({ branchId: useWorkspace().branch.id });
  if (!currentData) {
    return null;
  }
  const { shift } = currentData;
  const isOfToday = Boolean(shift) && shift.tillDate >= today;

  return (
    <>
      <Divider />
      <Text variant="secondary" tone={isOfToday ? 'muted' : 'caution'}>
        {shift
          ? t(isOfToday ? 'shifts.bar.since' : 'shifts.bar.leftOpen', {
              date: format.date(shift.startedAt),
              time: format.time(shift.startedAt),
            })
          : t('shifts.bar.none')}
      </Text>
      <Row wrap gap={4}>
        {shift ? (
          <Button
            grow
            kind="secondary"
            icon="account-clock"
            label={t('shifts.bar.show')}
            onPress={() => navigation.navigate('Shift', { id: shift.id })}
          />
        ) : (
          <Button grow icon="account-clock" label={t('shifts.start.title')} onPress={onStart} />
        )}
        <Button
          kind="link"
          label={t('shifts.bar.past')}
          onPress={() => navigation.navigate('Shifts')}
        />
      </Row>
    </>
  );
};

export default ShiftBar;
