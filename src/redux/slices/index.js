import queueSlice from './queueSlice';
import workspaceSlice from './workspaceSlice';

/** Kept on the device for the account, so they outlast a restart. */
export const savedSlices = [workspaceSlice];

export const memorySlices = [queueSlice];
