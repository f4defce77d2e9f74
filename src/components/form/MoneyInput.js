import { useWorkspace } from '../../hooks/useWorkspace';
import TextInput from './TextInput';

/** An amount in the pharmacy's currency. */
const MoneyInput = props => (
  <TextInput selectTextOnFocus kind="decimal" suffix={useWorkspace().tenant.currency} {...props} />
);

export default MoneyInput;
