import { placesOf } from '@ambervial/domain/money';
import { useWorkspace } from '../../hooks/useWorkspace';
import NumberInput from './NumberInput';

/** An amount in the pharmacy's currency. */
const MoneyInput = props => {
  const { currency } = useWorkspace().tenant;

  return <NumberInput selectTextOnFocus places={placesOf(currency)} suffix={currency} {...props} />;
};

export default MoneyInput;
