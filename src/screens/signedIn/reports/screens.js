import ReportsScreen from './ReportsScreen';
import SalesRowsScreen from './SalesRowsScreen';

export default { Reports: ReportsScreen, SalesRows: SalesRowsScreen };
