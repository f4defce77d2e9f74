import { describeDose, describeSchedule } from '@ambervial/domain/medicines/describe';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, IconTile, ListRow, Scroll, SplitView } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import MedicineActions from './MedicineActions';
import MedicineDetail from './MedicineDetail';
import StockBadge from './StockBadge';

const MedicineList = ({ medicines, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, isPhone } = useLayout();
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
        <Card divided>
          {medicines.map(medicine => (
            <ListRow
              key={medicine.id}
              leading={!isPhone && <IconTile icon="medication" />}
              title={productLabel(medicine)}
              subtitle={`${describeDose(medicine, t, format)}\n${describeSchedule(medicine, t, format)}`}
              trailing={<StockBadge medicine={medicine} now={now} />}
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
