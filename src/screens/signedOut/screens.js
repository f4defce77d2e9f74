import CodeScreen from './CodeScreen';
import EmailScreen from './EmailScreen';
import SignInScreen from './SignInScreen';

export default { SignIn: SignInScreen, Email: EmailScreen, Code: CodeScreen };
