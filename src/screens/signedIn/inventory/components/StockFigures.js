import {
  describeQuantity,
  onHandOf,
  reservedOf,
  sellableOf,
} from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Row, Stat } from '../../../../components';

const FIGURES = { onHand: onHandOf, reserved: reservedOf, sellable: sellableOf };

const StockFigures = ({ product }) => {
  const { t } = useTranslation();

  return (
    <Row wrap gap={2} align="stretch">
      {Object.entries(FIGURES).map(([figure, quantityIn]) => (
        <Stat
          key={figure}
          label={t(`inventory.${figure}`)}
          value={describeQuantity(quantityIn(product), t)}
        />
      ))}
    </Row>
  );
};

export default StockFigures;
