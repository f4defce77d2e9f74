import FinanceScreen from './FinanceScreen';

export default { Finance: FinanceScreen };
