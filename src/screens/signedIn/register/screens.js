import RegisterEntriesScreen from './RegisterEntriesScreen';
import RegisterScreen from './RegisterScreen';

export default { Register: RegisterScreen, RegisterEntries: RegisterEntriesScreen };
