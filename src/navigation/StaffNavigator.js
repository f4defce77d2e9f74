import { useTranslation } from 'react-i18next';
import { ScreenCaptionContext } from '../components/layout/ScreenCaption';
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
import overviewScreens from '../screens/signedIn/overview/screens';
import patientScreens from '../screens/signedIn/patients/screens';
import CatalogueProvider from '../screens/signedIn/pos/components/CatalogueProvider';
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
  ...overviewScreens,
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

const firstSectionOf = ({ role, tenant }) => {
  // Where a new pharmacy's approval stands is in Admin.
  if (role === 'admin' && !tenant.approvedAt) {
    return 'Admin';
  }
  return role === 'cashier' ? 'Pos' : 'Overview';
};

const StaffNavigator = () => {
  const { t } = useTranslation();
  const { can, tenant, branch, membership } = useWorkspace();
  const sections = STAFF_SECTIONS.filter(
    ({ modules, isShown }) =>
      (!modules || can('read', ...modules)) && (!isShown || isShown(membership)),
  );
  const place = [tenant.name, branch.name, t(`terms.role.${membership.role}`)].join(' · ');

  return (
    <ScreenCaptionContext value={place}>
      <CatalogueProvider>
        <SectionNavigator
          sections={sections}
          first={firstSectionOf(membership)}
          screens={SCREENS}
          Menu={Rail}
          menuPosition="left"
        />
      </CatalogueProvider>
    </ScreenCaptionContext>
  );
};

export default StaffNavigator;
