import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createDevice } from './src/device';
import { acceptZoneAliases } from './src/device/acceptZoneAliases';
import { readAppConfig } from './src/device/appConfig';
import { startReminders } from './src/reminders/startReminders';

acceptZoneAliases();

const config = readAppConfig();
const device = createDevice(config);

startReminders({ device, config });

const Ambervial = () => <App device={device} config={config} />;

AppRegistry.registerComponent(name, () => Ambervial);
