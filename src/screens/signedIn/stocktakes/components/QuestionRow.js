import { productLabel } from '@ambervial/domain/products/productLabel';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { useTranslation } from 'react-i18next';
import { Button, Column, Divider, ListRow, Row, Text } from '../../../../components';
import { describeCount } from '../describeCount';
import CountQuestion from './CountQuestion';

const QuestionRow = ({ stocktakeId, product, onRecount }) => {
  const { t } = useTranslation();

  return (
    <ListRow title={productLabel(product)}>
      {product.lots
        .filter(lot => lot.questions.length > 0)
        .map((lot, index) => (
          <Column key={lotKey(lot)} gap={2}>
            {index > 0 && <Divider />}
            {lot.questions.map(question => (
              <CountQuestion
                key={question.moveId}
                stocktakeId={stocktakeId}
                packSize={product.packSize}
                lot={lot}
                question={question}
              />
            ))}
            <Row wrap justify="space-between">
              <Text variant="secondary" tone="plain">
                {t(
                  lot.batchNo
                    ? 'inventory.stocktake.onShelf'
                    : 'inventory.stocktake.onShelfWithoutLot',
                  describeCount(lot, t),
                )}
              </Text>
              <Button kind="link" label={t('inventory.stocktake.recount')} onPress={onRecount} />
            </Row>
          </Column>
        ))}
    </ListRow>
  );
};

export default QuestionRow;
