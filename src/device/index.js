import { Linking, Platform } from 'react-native';
import { camera } from './camera';
import DatePicker from './DatePicker';
import { files } from './files';
import GoogleMap from './GoogleMap';
import { healthStore } from './healthStore';
import { keyboardScanner } from './keyboardScanner';
import { keystore } from './keystore';
import { location } from './location';
import { createNetwork } from './network';
import { pickPhotos } from './pickPhotos';
import { printer } from './printer';
import { reminders } from './reminders';
import { storage } from './storage';

/** Everything that the app asks of the tablet. docs/architecture.md lists what each part promises. */
export const createDevice = config => ({
  name: Platform.constants.Model ?? (Platform.isPad ? 'iPad' : 'iPhone'),
  keystore,
  storage,
  network: createNetwork(),
  Socket: WebSocket,
  camera,
  keyboardScanner,
  pickPhotos,
  files,
  printer,
  location,
  healthStore,
  reminders,
  DatePicker,
  // A Google map without a key crashes natively.
  MapView: config.hasMapsKey ? GoogleMap : undefined,
  openSettings: () => Linking.openSettings(),
});
