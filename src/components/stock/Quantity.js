import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import Text from '../display/Text';

/** A Text that shows the `{qty, looseQty}` that it is `of`. */
const Quantity = ({ of, ...props }) => {
  const { t } = useTranslation();
  return <Text {...props}>{describeQuantity(of, t)}</Text>;
};

export default Quantity;
