import CodeScreen from './CodeScreen';
import EmailScreen from './EmailScreen';
import EntranceScreen from './EntranceScreen';

export default { SignIn: EntranceScreen, Email: EmailScreen, Code: CodeScreen };
