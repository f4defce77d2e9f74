import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShiftQuery } from '../../../api/shifts';
import { Button, Column, LoadedScreen, Panes, Screen, Section, Text } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import CashMoveDialog from './components/CashMoveDialog';
import CashMoves from './components/CashMoves';
import CorrectionDialog from './components/CorrectionDialog';
import Corrections from './components/Corrections';
import CountDialog from './components/CountDialog';
import DrawerCard from './components/DrawerCard';
import DrawerOpenings from './components/DrawerOpenings';
import ShiftBadge from './components/ShiftBadge';

const ShiftScreen = ({ route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const query = useShiftQuery(route.params.id);
  const mayChange = !query.currentData?.endedAt || can('write', 'finance');
  const [dialog, setDialog] = useState();
  const closeDialog = () => setDialog(undefined);

  // Sales send no event, so the shift is read again as the counting begins.
  const beginCount = async () => {
    const { flowCount } = await query.refetch().unwrap();
    setDialog({ name: 'count', flowCount });
  };

  return (
    <LoadedScreen title={t('shifts.one')} query={query}>
      {shift => (
        <Screen
          title={t('shifts.of', { name: shift.staffName })}
          badge={<ShiftBadge shift={shift} />}
        >
          <Panes>
            <Section title={t('finance.drawer')}>
              <DrawerCard shift={shift}>
                {mayChange && (
                  <Button
                    grow
                    kind="secondary"
                    label={t(shift.endedAt ? 'shifts.correct.either' : 'shifts.correct.float')}
                    onPress={() => setDialog({ name: 'correct' })}
                  />
                )}
                {!shift.endedAt && (
                  <Button grow icon="lock" label={t('shifts.count.title')} onPress={beginCount} />
                )}
                {!mayChange && <Text variant="secondary">{t('shifts.askFinance')}</Text>}
              </DrawerCard>
            </Section>
            <Column gap={6}>
              <CashMoves
                shift={shift}
                mayChange={mayChange}
                onMove={direction => setDialog({ name: 'move', direction })}
              />
              <Corrections corrections={shift.corrections} />
              <DrawerOpenings openings={shift.drawerOpenings} />
            </Column>
          </Panes>
          {dialog?.name === 'count' && (
            <CountDialog
              shift={shift}
              flowCount={dialog.flowCount}
              onCashMoved={beginCount}
              onClose={closeDialog}
            />
          )}
          {dialog?.name === 'move' && (
            <CashMoveDialog shift={shift} direction={dialog.direction} onClose={closeDialog} />
          )}
          {dialog?.name === 'correct' && <CorrectionDialog shift={shift} onClose={closeDialog} />}
        </Screen>
      )}
    </LoadedScreen>
  );
};

export default ShiftScreen;
