import { tallyDoses } from '@ambervial/domain/medicines/adherence';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../../../components';
import { useMonthOfDoses } from '../useMonthOfDoses';
import DoseHistory from './DoseHistory';

/** One line on how a medicine's month has gone, which opens into its calendar. */
const FoldedHistory = ({ medicineId, today, now }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const month = DateTime.fromISO(today, { zone: 'utc' }).startOf('month');
  const { days } = useMonthOfDoses(month, medicineId, now);
  const { taken, due } = tallyDoses(days.flatMap(day => day.doses));

  return isOpen ? (
    <DoseHistory medicineId={medicineId} now={now} />
  ) : (
    <Row>
      <Text grow>{due > 0 && t('medicines.history.thisMonth', { taken, count: due })}</Text>
      <Button kind="link" label={t('medicines.history.open')} onPress={() => setOpen(true)} />
    </Row>
  );
};

export default FoldedHistory;
