import healthSyncSlice from './healthSyncSlice';
import idleLockSlice from './idleLockSlice';
import messageDraftsSlice from './messageDraftsSlice';
import printersSlice from './printersSlice';
import printJobsSlice from './printJobsSlice';
import queueSlice from './queueSlice';
import remindersSlice from './remindersSlice';
import shopSlice from './shopSlice';
import tabletSlice from './tabletSlice';
import tillSlice from './tillSlice';
import travelSlice from './travelSlice';
import workspaceSlice from './workspaceSlice';

/** Kept on the device for the account, so they outlast a restart. */
export const savedSlices = [
  healthSyncSlice,
  idleLockSlice,
  messageDraftsSlice,
  remindersSlice,
  shopSlice,
  travelSlice,
  tillSlice,
  workspaceSlice,
];

/** Kept on the device for whoever signs in, so they hold nothing about a person. */
export const deviceSlices = [printersSlice, tabletSlice];

export const memorySlices = [printJobsSlice, queueSlice];
