import { isScheduled } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Scroll, SplitView } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import MedicineActions from './MedicineActions';
import MedicineDetail from './MedicineDetail';
import MedicineRow from './MedicineRow';
import ReminderNotice from './ReminderNotice';

const MedicineList = ({ medicines, now }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [openId, setOpenId] = useState(isWide ? medicines[0].id : undefined);
  const open = medicines.find(medicine => medicine.id === openId);

  return (
    <SplitView
      detailWidth={520}
      detailTitle={open && productLabel(open)}
      detail={open && <MedicineDetail key={open.id} medicine={open} now={now} />}
      detailFooter={open && <MedicineActions medicine={open} now={now} />}
      placeholder={<EmptyState icon="medication" title={t('medicines.choose')} />}
      onClose={() => setOpenId(undefined)}
    >
      <Scroll>
        {medicines.some(medicine => isScheduled(medicine, now)) && <ReminderNotice />}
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
      </Scroll>
    </SplitView>
  );
};

export default MedicineList;
