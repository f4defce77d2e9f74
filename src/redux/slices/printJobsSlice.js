import { createSlice } from '@reduxjs/toolkit';

/** Whether each of this session's jobs is 'sending', 'sent' or 'failed'. */
const printJobsSlice = createSlice({
  name: 'printJobs',
  initialState: {},
  reducers: {
    jobMoved: (state, { payload: { key, status } }) => ({ ...state, [key]: status }),
  },
});

export const { jobMoved } = printJobsSlice.actions;

export default printJobsSlice;
