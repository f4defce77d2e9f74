import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import TapShield from './src/components/controls/TapShield';
import Toasts from './src/components/feedback/Toasts';
import CrashBoundary from './src/components/states/CrashBoundary';
import { DeviceContext } from './src/hooks/useDevice';
import i18n from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import SessionProvider from './src/redux/SessionProvider';

const App = ({ device, config }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <DeviceContext value={device}>
          <StatusBar barStyle="dark-content" />
          <CrashBoundary>
            <SessionProvider device={device} config={config}>
              <RootNavigator />
            </SessionProvider>
          </CrashBoundary>
          <Toasts />
          <TapShield />
        </DeviceContext>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
