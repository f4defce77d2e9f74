import { SALE_METHODS } from '@ambervial/domain/money';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const OTHER_FLOWS = ['repaid', 'refunded', 'spent', 'paidToSuppliers'];

const MethodTotals = ({ title, methods, nested }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const otherFlowsOf = sums =>
    OTHER_FLOWS.filter(flow => Number(sums[flow]))
      .map(flow => `${t(`finance.field.${flow}`)} ${format.money(sums[flow])}`)
      .join('\n');

  return (
    <Section title={title}>
      <Card divided nested={nested}>
        {methods
          .filter(sums => SALE_METHODS.includes(sums.method) || otherFlowsOf(sums))
          .map(sums => (
            <ListRow
              key={sums.method}
              title={t(`terms.method.${sums.method}`)}
              subtitle={otherFlowsOf(sums)}
              trailing={<Text variant="heading">{format.money(sums.taken)}</Text>}
            />
          ))}
      </Card>
    </Section>
  );
};

export default MethodTotals;
