import { Panes, Scroll } from '../../../components';
import BelowCostList from './components/BelowCostList';
import RecentRepricings from './components/RecentRepricings';

const PricesTab = () => (
  <Scroll>
    <Panes weights={[3, 2]}>
      <BelowCostList />
      <RecentRepricings />
    </Panes>
  </Scroll>
);

export default PricesTab;
