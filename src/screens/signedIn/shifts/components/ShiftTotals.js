import { shiftTotals } from '@ambervial/domain/finance/shifts';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** What `shifts` come to. With the day's `diff`, it also shows the part that they do not explain. */
const ShiftTotals = ({ shifts, diff }) => {
  const { t } = useTranslation();
  const { money } = useFormat();

  return shiftTotals({ shifts, diff }).map(({ name, amount, isResult }) => (
    <DetailRow
      key={name}
      isAmount
      bold={isResult}
      label={t(`shifts.total.${name}`)}
      value={money(amount)}
    />
  ));
};

export default ShiftTotals;
