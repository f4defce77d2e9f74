import { tallyDoses } from '@ambervial/domain/medicines/adherence';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, Row, Text } from '../../../../components';
import { useMonthOfDoses } from '../useMonthOfDoses';
import DoseHistory from './DoseHistory';

/** One line on how a medicine's month has gone, which opens its calendar. */
const MonthSoFar = ({ medicine, today, now }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const month = DateTime.fromISO(today, { zone: 'utc' }).startOf('month');
  const { days } = useMonthOfDoses(month, medicine.id, now);
  const { taken, due } = tallyDoses(days.flatMap(day => day.doses));

  return (
    <Row>
      {due > 0 && <Text grow>{t('medicines.history.thisMonth', { taken, count: due })}</Text>}
      <Button
        kind="link"
        icon="calendar-month"
        label={t('medicines.history.open')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={productLabel(medicine)} onClose={() => setOpen(false)}>
          <View style={styles.history}>
            <DoseHistory medicineId={medicine.id} now={now} />
          </View>
        </Dialog>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  // Room for the longest month and a dose, so that the arrows and days stay under the finger.
  history: { minHeight: 560 },
});

export default MonthSoFar;
