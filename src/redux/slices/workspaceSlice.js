import { createSlice } from '@reduxjs/toolkit';

/** Which workspace is open. Chosen with no membership, it is the personal space. */
const workspaceSlice = createSlice({
  name: 'workspace',
  initialState: { chosen: false, membershipId: null, branchId: null },
  reducers: {
    workspaceChosen: (state, { payload: membershipId }) => ({
      ...state,
      chosen: true,
      membershipId,
    }),
    workspaceLeft: state => ({ ...state, chosen: false }),
    branchChosen: (state, { payload: branchId }) => ({ ...state, branchId }),
  },
});

export const { workspaceChosen, workspaceLeft, branchChosen } = workspaceSlice.actions;

export default workspaceSlice;
