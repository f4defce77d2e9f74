import { isoOf } from '@ambervial/domain/medicines/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, Row } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useDoseActions } from '../useDoseActions';
import EarlierDoseDialog from './EarlierDoseDialog';

// To the minute, so that a double tap is one dose.
const thisMinute = () => isoOf(new Date().setUTCSeconds(0, 0));

const AsNeededButtons = ({ medicine }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const actionsFor = useDoseActions();
  const [isPicking, setPicking] = useState(false);
  const logAt = scheduledAt => actionsFor({ medicine, scheduledAt }).take.onPress();
  const last = medicine.logs
    .filter(log => log.status === 'taken')
    .map(log => log.scheduledAt)
    .sort()
    .at(-1);

  return (
    <>
      {last && <DetailRow label={t('medicines.lastTaken')} value={format.recent(last)} />}
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label={t('medicines.logEarlier')}
          onPress={() => setPicking(true)}
        />
        <Button grow label={t('medicines.logNow')} onPress={() => logAt(thisMinute())} />
      </Row>
      {isPicking && <EarlierDoseDialog onLog={logAt} onClose={() => setPicking(false)} />}
    </>
  );
};

export default AsNeededButtons;
