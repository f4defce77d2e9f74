import { createSlice } from '@reduxjs/toolkit';

/** Whether the person lets this tablet's reminders name their medicines. */
const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { showsNames: false },
  reducers: {
    namesAllowed: (state, { payload: showsNames }) => ({ ...state, showsNames }),
  },
});

export const { namesAllowed } = remindersSlice.actions;

export default remindersSlice;
