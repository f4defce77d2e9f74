import AccountCodesScreen from './AccountCodesScreen';
import AdminScreen from './AdminScreen';
import BranchFormScreen from './BranchFormScreen';

export default {
  AccountCodes: AccountCodesScreen,
  Admin: AdminScreen,
  BranchForm: BranchFormScreen,
};
