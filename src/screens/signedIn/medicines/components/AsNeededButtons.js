import { dosageOf } from '@ambervial/domain/medicines/dosage';
import { isoOf } from '@ambervial/domain/medicines/schedule';
import { MINUTE_MS } from '@ambervial/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, Row } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useDoseActions } from '../useDoseActions';
import EarlierDoseDialog from './EarlierDoseDialog';

// A dose is known by its instant, so the clock's own seconds keep two in one minute apart.
const momentIn = minute => isoOf(new Date(minute).setUTCSeconds(0, Date.now() % MINUTE_MS));

const AsNeededButtons = ({ medicine }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const actionsFor = useDoseActions();
  const [isPicking, setPicking] = useState(false);
  const logAt = scheduledAt =>
    actionsFor({ ...dosageOf(medicine), medicine, scheduledAt }).take.onPress();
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
        <Button grow label={t('medicines.logNow')} onPress={() => logAt(isoOf(Date.now()))} />
      </Row>
      {isPicking && (
        <EarlierDoseDialog
          onLog={minute => logAt(momentIn(minute))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default AsNeededButtons;
