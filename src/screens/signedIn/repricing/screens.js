import RepricingFormScreen from './RepricingFormScreen';
import RepricingScreen from './RepricingScreen';
import ShelfLabelsScreen from './ShelfLabelsScreen';

export default {
  RepricingForm: RepricingFormScreen,
  Repricing: RepricingScreen,
  ShelfLabels: ShelfLabelsScreen,
};
