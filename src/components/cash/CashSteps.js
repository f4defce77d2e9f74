import { cashSteps } from '@ambervial/domain/finance/till';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import DetailRow from '../display/DetailRow';
import Column from '../layout/Column';

const CashSteps = ({ till }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Column>
      {cashSteps(till).map(({ name, amount, isResult }) => (
        <DetailRow
          key={name}
          isAmount
          bold={isResult}
          label={t(`finance.step.${name}`)}
          value={format.money(amount)}
        />
      ))}
    </Column>
  );
};

export default CashSteps;
