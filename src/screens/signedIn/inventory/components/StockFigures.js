import {
  describeQuantity,
  onHandOf,
  reservedOf,
  sellableOf,
} from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Stat, Tiles } from '../../../../components';

const FIGURES = { onHand: onHandOf, reserved: reservedOf, sellable: sellableOf };

const StockFigures = ({ product }) => {
  const { t } = useTranslation();

  return (
    <Tiles>
      {Object.entries(FIGURES).map(([figure, quantityIn]) => (
        <Stat
          key={figure}
          label={t(`inventory.${figure}`)}
          value={describeQuantity(quantityIn(product), t)}
        />
      ))}
    </Tiles>
  );
};

export default StockFigures;
