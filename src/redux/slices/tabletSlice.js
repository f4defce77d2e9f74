import { createSlice } from '@reduxjs/toolkit';

/** A tablet is for work once anyone has opened a staff workspace on it. */
const tabletSlice = createSlice({
  name: 'tablet',
  initialState: { isForWork: false },
  reducers: {
    usedForWork: state => ({ ...state, isForWork: true }),
  },
});

export const { usedForWork } = tabletSlice.actions;

export default tabletSlice;
