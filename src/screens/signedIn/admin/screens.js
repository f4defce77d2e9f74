import AdminScreen from './AdminScreen';
import BranchFormScreen from './BranchFormScreen';

export default { Admin: AdminScreen, BranchForm: BranchFormScreen };
