import accountScreens from '../screens/signedIn/account/screens';
import healthScreens from '../screens/signedIn/health/screens';
import medicineScreens from '../screens/signedIn/medicines/screens';
import messagingScreens from '../screens/signedIn/messaging/screens';
import noticeScreens from '../screens/signedIn/notices/screens';
import orderScreens from '../screens/signedIn/orders/screens';
import programScreens from '../screens/signedIn/programs/screens';
import shopScreens from '../screens/signedIn/shop/screens';
import todayScreens from '../screens/signedIn/today/screens';
import { useFirstSection } from '../screens/signedIn/workspaces/useFirstSection';
import SectionNavigator from './SectionNavigator';
import { PERSONAL_SECTIONS } from './sections';
import TabBar from './TabBar';

const SCREENS = {
  ...todayScreens,
  ...healthScreens,
  ...programScreens,
  ...medicineScreens,
  ...shopScreens,
  ...orderScreens,
  ...noticeScreens,
  ...messagingScreens,
  ...accountScreens,
};

const PersonalNavigator = () => {
  const first = useFirstSection();

  return (
    <SectionNavigator
      sections={PERSONAL_SECTIONS}
      first={first}
      screens={SCREENS}
      Menu={TabBar}
      menuPosition="bottom"
    />
  );
};

export default PersonalNavigator;
