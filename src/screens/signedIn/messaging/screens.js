import AskPharmacistScreen from './AskPharmacistScreen';
import MessagingScreen from './MessagingScreen';
import ThreadScreen from './ThreadScreen';

export default {
  Messaging: MessagingScreen,
  Thread: ThreadScreen,
  AskPharmacist: AskPharmacistScreen,
};
