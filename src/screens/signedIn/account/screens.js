import CreatePharmacyScreen from '../workspaces/CreatePharmacyScreen';
import AccountScreen from './AccountScreen';
import DevicesScreen from './DevicesScreen';
import PrivacyScreen from './PrivacyScreen';

export default {
  Account: AccountScreen,
  Devices: DevicesScreen,
  Privacy: PrivacyScreen,
  CreatePharmacy: CreatePharmacyScreen,
};
