import RepricingFormScreen from './RepricingFormScreen';
import RepricingScreen from './RepricingScreen';

export default {
  RepricingForm: RepricingFormScreen,
  Repricing: RepricingScreen,
};
