import { extraDose, lastTakenAt } from '@ambervial/domain/medicines/asNeeded';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { MINUTE_MS } from '@ambervial/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, Row } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useDoseActions } from '../useDoseActions';
import DoseDialog from './DoseDialog';
import LogNowButton from './LogNowButton';

// A dose is known by its instant, so the clock's own seconds keep two in one minute apart.
const momentIn = minute => new Date(minute).setUTCSeconds(0, Date.now() % MINUTE_MS);

const AsNeededButtons = ({ medicine }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const actionsFor = useDoseActions();
  const [isPicking, setPicking] = useState(false);
  const last = lastTakenAt(medicine);
  const logEarlier = ({ takenAt, ...details }) =>
    actionsFor(extraDose(medicine, momentIn(takenAt))).logAs(details);

  return (
    <>
      {last && <DetailRow label={t('medicines.lastTaken')} value={format.recent(last)} />}
      {medicine.maxPerDay && (
        <DetailRow
          label={t('medicines.form.maxPerDay')}
          value={describeUnits(medicine.maxPerDay, medicine.unit, t, format)}
        />
      )}
      <Row wrap>
        <LogNowButton grow kind="primary" label={t('medicines.logNow')} medicine={medicine} />
        <Button
          grow
          kind="secondary"
          label={t('medicines.logEarlier')}
          onPress={() => setPicking(true)}
        />
      </Row>
      {isPicking && (
        <DoseDialog
          dose={extraDose(medicine, Date.now())}
          onSave={logEarlier}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default AsNeededButtons;
