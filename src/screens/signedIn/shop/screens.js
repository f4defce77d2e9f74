import CheckoutScreen from './CheckoutScreen';
import PharmacyScreen from './PharmacyScreen';
import RefillScreen from './RefillScreen';

export default { Pharmacy: PharmacyScreen, Checkout: CheckoutScreen, Refill: RefillScreen };
