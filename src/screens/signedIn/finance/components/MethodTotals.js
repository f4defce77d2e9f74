import { PAYMENT_METHODS } from '@ambervial/domain/money';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const OUTFLOWS = ['refunded', 'spent', 'paidToSuppliers'];

const MethodTotals = ({ title, methods }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const outflowsOf = sums =>
    OUTFLOWS.filter(flow => Number(sums[flow]))
      .map(flow => `${t(`finance.field.${flow}`)} ${format.money(sums[flow])}`)
      .join(' · ');

  return (
    <Section title={title}>
      <Card divided>
        {methods
          .filter(sums => PAYMENT_METHODS.includes(sums.method) || outflowsOf(sums))
          .map(sums => (
            <ListRow
              key={sums.method}
              title={t(`terms.method.${sums.method}`)}
              subtitle={outflowsOf(sums)}
              trailing={<Text variant="heading">{format.money(sums.taken)}</Text>}
            />
          ))}
      </Card>
    </Section>
  );
};

export default MethodTotals;
