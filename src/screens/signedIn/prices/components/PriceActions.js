import RepriceButton from './RepriceButton';
import ShelfLabelsButton from './ShelfLabelsButton';

const PriceActions = () => (
  <>
    <ShelfLabelsButton />
    <RepriceButton />
  </>
);

export default PriceActions;
