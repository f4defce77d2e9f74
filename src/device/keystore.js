import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { storage } from './storage';

const service = 'com.ambervial.app.session';

// iOS keeps keychain items through an uninstall. Storage goes with the app, so this marks an item as ours.
const WRITTEN_MARKER = 'keystoreWritten';

export const keystore = {
  read: async () => {
    // An item that can no longer be decrypted means signing in again.
    const item =
      (await storage.getItem(WRITTEN_MARKER)) &&
      (await getGenericPassword({ service }).catch(() => false));
    return item ? item.password : null;
  },
  write: async secret => {
    // Readable while the tablet is locked, since a reminder's Take needs it then.
    await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.setItem(WRITTEN_MARKER, 'yes');
  },
  clear: () => resetGenericPassword({ service }),
};
