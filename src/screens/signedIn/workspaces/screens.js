import CreatePharmacyScreen from './CreatePharmacyScreen';
import FirstRunScreen from './FirstRunScreen';
import WelcomeScreen from './WelcomeScreen';
import WorkspacesScreen from './WorkspacesScreen';

export default {
  Welcome: WelcomeScreen,
  FirstRun: FirstRunScreen,
  Workspaces: WorkspacesScreen,
  CreatePharmacy: CreatePharmacyScreen,
};
