import CreatePharmacyScreen from '../workspaces/CreatePharmacyScreen';
import AccountScreen from './AccountScreen';
import DevicesScreen from './DevicesScreen';
import PharmacyRecordsScreen from './PharmacyRecordsScreen';
import PrivacyScreen from './PrivacyScreen';

export default {
  Account: AccountScreen,
  Devices: DevicesScreen,
  PharmacyRecords: PharmacyRecordsScreen,
  Privacy: PrivacyScreen,
  CreatePharmacy: CreatePharmacyScreen,
};
