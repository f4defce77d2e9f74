import CreatePharmacyScreen from '../workspaces/CreatePharmacyScreen';
import AccountScreen from './AccountScreen';
import DevicesScreen from './DevicesScreen';
import PharmacyRecordsScreen from './PharmacyRecordsScreen';
import PrintersScreen from './PrintersScreen';
import PrivacyScreen from './PrivacyScreen';

export default {
  Account: AccountScreen,
  Devices: DevicesScreen,
  PharmacyRecords: PharmacyRecordsScreen,
  Printers: PrintersScreen,
  Privacy: PrivacyScreen,
  CreatePharmacy: CreatePharmacyScreen,
};
