import PosScreen from './PosScreen';
import ReceiptScreen from './ReceiptScreen';
import SalesHistoryScreen from './SalesHistoryScreen';

export default { Pos: PosScreen, SalesHistory: SalesHistoryScreen, Receipt: ReceiptScreen };
