import { camera, pickPhotos } from './camera';
import DatePicker from './DatePicker';
import { files } from './files';
import { healthStore } from './healthStore';
import { keyboardScanner } from './keyboardScanner';
import { location } from './location';
import MapSketch from './MapSketch';
import { network, Socket } from './network';
import { printer } from './printer';
import { reminders } from './reminders';
import { keystore, storage } from './storage';

/** What src/device/index.js gives on a tablet, made of what a browser has. */
export const standIns = {
  name: 'Browser preview',
  keystore,
  storage,
  network,
  Socket,
  camera,
  keyboardScanner,
  pickPhotos,
  files,
  printer,
  location,
  healthStore,
  reminders,
  DatePicker,
  MapView: MapSketch,
  openSettings: () => document.querySelector('#drawer details').setAttribute('open', ''),
};
