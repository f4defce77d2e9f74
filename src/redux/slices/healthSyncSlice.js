import { createSlice } from '@reduxjs/toolkit';

const initialState = { since: null, cursors: {}, lastSync: null };

/**
 * This account's link to this tablet's health store. `since` is the first date to read, and is set only while
 * the person's word that the records are their own stands.
 */
const healthSyncSlice = createSlice({
  name: 'healthSync',
  initialState,
  reducers: {
    storeConnected: (state, { payload: since }) => ({ ...state, since, cursors: {} }),
    storeDisconnected: ({ lastSync }) => ({ ...initialState, lastSync }),
    typeSynced: (state, { payload: { type, cursor } }) => {
      state.cursors[type] = cursor;
    },
    syncFinished: (state, { payload: lastSync }) => ({ ...state, lastSync }),
  },
});

export const { storeConnected, storeDisconnected, typeSynced, syncFinished } =
  healthSyncSlice.actions;

export default healthSyncSlice;
