import {
  describeCourse,
  describeDose,
  describeSchedule,
} from '@ambervial/domain/medicines/describe';
import { agendaOf } from '@ambervial/domain/medicines/doses';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { dateIn } from '@ambervial/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useDoseActions } from '../useDoseActions';
import StockBadge from './StockBadge';

const MedicineRow = ({ medicine, now, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const actionsFor = useDoseActions();
  const name = productLabel(medicine);
  const course = describeCourse(medicine, dateIn(now, medicine.timeZone), t, format);
  const overdue = useMemo(
    () =>
      agendaOf([medicine], now, medicine.timeZone).unlogged.find(dose => dose.status === 'overdue'),
    [medicine, now],
  );

  return (
    <ListRow
      leading={!isPhone && <IconTile icon="medication" tone={overdue ? 'danger' : 'brand'} />}
      title={name}
      subtitle={describeDose(medicine, t, format)}
      trailing={!overdue && <StockBadge medicine={medicine} now={now} />}
      action={overdue && <Button accessibilityHint={name} {...actionsFor(overdue).take} />}
      {...row}
    >
      <Text variant="secondary" tone={overdue ? 'danger' : 'muted'}>
        {overdue
          ? t('medicines.overdueSince', { time: format.time(overdue.scheduledAt) })
          : [describeSchedule(medicine, t, format), course].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
};

export default MedicineRow;
