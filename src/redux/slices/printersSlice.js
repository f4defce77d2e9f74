import { createSlice } from '@reduxjs/toolkit';

/** This tablet's printers, each as `printerSchema` gives it. */
const printersSlice = createSlice({
  name: 'printers',
  initialState: { receipt: null, label: null },
  reducers: {
    printerSet: (state, { payload: { kind, printer } }) => ({ ...state, [kind]: printer }),
  },
});

export const { printerSet } = printersSlice.actions;

export default printersSlice;
