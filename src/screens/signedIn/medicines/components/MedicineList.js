import { isScheduled } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Scroll, SplitView } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import MedicineActions from './MedicineActions';
import MedicineDetail from './MedicineDetail';
import MedicineRow from './MedicineRow';
import ReminderNaming from './ReminderNaming';
import ReminderNotice from './ReminderNotice';

const MedicineList = ({ medicines, now }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [openId, setOpenId] = useState(isWide ? medicines[0].id : undefined);
  const open = medicines.find(medicine => medicine.id === openId);
  const hasReminders = medicines.some(medicine => isScheduled(medicine, now));

  return (
    <SplitView
      detailWidth={480}
      detailTitle={open && productLabel(open)}
      detail={open && <MedicineDetail key={open.id} medicine={open} now={now} />}
      detailFooter={open && <MedicineActions medicine={open} now={now} />}
      placeholder={<EmptyState icon="medication" title={t('medicines.choose')} />}
      onClose={() => setOpenId(undefined)}
    >
      <Scroll>
        {hasReminders && <ReminderNotice />}
        <Card divided>
          {medicines.map(medicine => (
            <MedicineRow
              key={medicine.id}
              medicine={medicine}
              now={now}
              selected={medicine === open}
              onPress={() => setOpenId(medicine.id)}
            />
          ))}
        </Card>
        {hasReminders && <ReminderNaming />}
      </Scroll>
    </SplitView>
  );
};

export default MedicineList;
