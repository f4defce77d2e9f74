import { useWorkspace } from '../hooks/useWorkspace';
import accountScreens from '../screens/signedIn/account/screens';
import adminScreens from '../screens/signedIn/admin/screens';
import analyticsScreens from '../screens/signedIn/analytics/screens';
import creditScreens from '../screens/signedIn/credit/screens';
import dispensingScreens from '../screens/signedIn/dispensing/screens';
import financeScreens from '../screens/signedIn/finance/screens';
import insurerScreens from '../screens/signedIn/insurers/screens';
import inventoryScreens from '../screens/signedIn/inventory/screens';
import messagingScreens from '../screens/signedIn/messaging/screens';
import orderQueueScreens from '../screens/signedIn/orderQueue/screens';
import patientScreens from '../screens/signedIn/patients/screens';
import posScreens from '../screens/signedIn/pos/screens';
import prescriptionScreens from '../screens/signedIn/prescriptions/screens';
import procurementScreens from '../screens/signedIn/procurement/screens';
import productScreens from '../screens/signedIn/products/screens';
import registerScreens from '../screens/signedIn/register/screens';
import reportScreens from '../screens/signedIn/reports/screens';
import repricingScreens from '../screens/signedIn/repricing/screens';
import reviewScreens from '../screens/signedIn/review/screens';
import shiftScreens from '../screens/signedIn/shifts/screens';
import supplierScreens from '../screens/signedIn/suppliers/screens';
import Rail from './Rail';
import SectionNavigator from './SectionNavigator';
import { STAFF_SECTIONS } from './sections';

const SCREENS = {
  ...posScreens,
  ...patientScreens,
  ...prescriptionScreens,
  ...dispensingScreens,
  ...reviewScreens,
  ...orderQueueScreens,
  ...inventoryScreens,
  ...registerScreens,
  ...productScreens,
  ...repricingScreens,
  ...procurementScreens,
  ...supplierScreens,
  ...creditScreens,
  ...financeScreens,
  ...shiftScreens,
  ...insurerScreens,
  ...reportScreens,
  ...messagingScreens,
  ...analyticsScreens,
  ...adminScreens,
  ...accountScreens,
};

const StaffNavigator = () => {
  const { can, tenant, membership } = useWorkspace();
  const sections = STAFF_SECTIONS.filter(
    ({ modules, isShown }) =>
      (!modules || can('read', ...modules)) && (!isShown || isShown(membership)),
  );
  // A new pharmacy's checklist, and where its approval stands, are in Admin.
  const first = !tenant.approvedAt && can('write', 'admin') ? 'Admin' : undefined;

  return (
    <SectionNavigator
      sections={sections}
      first={first}
      screens={SCREENS}
      Menu={Rail}
      menuPosition="left"
    />
  );
};

export default StaffNavigator;
