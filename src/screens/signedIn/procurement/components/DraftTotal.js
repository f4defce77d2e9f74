import { costOfLines } from '@ambervial/domain/procurement/purchaseOrders';
import { orderedLineSchema } from '@ambervial/domain/schemas/procurement';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** The cost of the lines that have a quantity and a cost so far. */
const DraftTotal = ({ control }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const costed = useWatch({ control, name: 'lines' })
    .map(line => orderedLineSchema.safeParse(line).data)
    .filter(line => line?.unitCost);

  return (
    <Row accessible wrap>
      <Text tone="muted">{t('procurement.total')}</Text>
      <Text variant="title">{format.money(costOfLines(costed))}</Text>
    </Row>
  );
};

export default DraftTotal;
