import { cacheFolder } from '../api/offlineCache';
import { cataloguesFolder } from '../api/storedCatalogue';
import { accountFolder } from '../utils/storageFolder';
import { clearSession, markSignedOut } from '../utils/storedSession';
import tillSlice from './slices/tillSlice';

/** For a session that ended without its owner here. The queue and the carts wait for their return. */
export const dropSession = ({ keystore, storage }, session) =>
  Promise.all([
    clearSession(keystore, session),
    ...[cacheFolder, cataloguesFolder].map(folderOf =>
      folderOf(accountFolder(storage, session.profileId)).clear(),
    ),
  ]);

export const signSessionOut = ({ keystore, storage }, session, { keepsSales }) =>
  Promise.all([
    markSignedOut(keystore, session),
    accountFolder(storage, session.profileId).clear({
      except: keepsSales ? [`state/${tillSlice.name}`] : [],
    }),
  ]);
