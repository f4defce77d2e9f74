import CreatePharmacyScreen from './CreatePharmacyScreen';
import WelcomeScreen from './WelcomeScreen';
import WorkspacesScreen from './WorkspacesScreen';

export default {
  Welcome: WelcomeScreen,
  Workspaces: WorkspacesScreen,
  CreatePharmacy: CreatePharmacyScreen,
};
