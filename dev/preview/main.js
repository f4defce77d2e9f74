import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import { startReminders } from '../../src/reminders/startReminders';
import DevDrawer from '../drawer/DevDrawer';
import { standIns } from '../standIns';
import { surroundings } from '../standIns/surroundings';
import { followTextSize } from './largeText';
import './preview.css';

const config = { apiUrl: `${window.location.origin}/api` };

// As on a tablet, a screen that is not in view then leaves the layout.
enableScreens();
followTextSize();

// Browser tests set the stand-ins through this, as the drawer does.
window.surroundings = surroundings;

startReminders({ device: standIns, config });

createRoot(document.getElementById('app')).render(<App device={standIns} config={config} />);
createRoot(document.getElementById('drawer')).render(<DevDrawer config={config} />);
