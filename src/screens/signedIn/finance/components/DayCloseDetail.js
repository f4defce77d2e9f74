import { useTranslation } from 'react-i18next';
import { Banner, Divider, Text } from '../../../../components';
import CashSteps from '../../../../components/cash/CashSteps';
import { useFormat } from '../../../../hooks/useFormat';
import TillShifts from '../../shifts/components/TillShifts';
import MethodTotals from './MethodTotals';

const DayCloseDetail = ({ close }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <Text variant="secondary">
        {t('finance.closedBy', { name: close.staffName, time: format.dateTime(close.at) })}
      </Text>
      {close.firstDate < close.date && (
        <Text variant="secondary">
          {t('finance.covers', { date: format.date(close.firstDate) })}
        </Text>
      )}
      <CashSteps till={close} />
      {close.note && <Banner icon="text" message={close.note} />}
      <Divider />
      {close.shifts && (
        <>
          <TillShifts nested till={close} />
          <Divider />
        </>
      )}
      <MethodTotals nested title={t('finance.byMethod')} methods={close.methods} />
    </>
  );
};

export default DayCloseDetail;
