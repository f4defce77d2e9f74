import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createDevice } from './src/device';
import { readAppConfig } from './src/device/appConfig';

const config = readAppConfig();
const device = createDevice(config);

const Ambervial = () => <App device={device} config={config} />;

AppRegistry.registerComponent(name, () => Ambervial);
