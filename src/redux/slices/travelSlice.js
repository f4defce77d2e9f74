import { createSlice } from '@reduxjs/toolkit';

/** The zone of this tablet in which the person chose to keep their home times. */
const travelSlice = createSlice({
  name: 'travel',
  initialState: { declinedZone: null },
  reducers: {
    zoneDeclined: (state, { payload: declinedZone }) => ({ ...state, declinedZone }),
  },
});

export const { zoneDeclined } = travelSlice.actions;

export default travelSlice;
