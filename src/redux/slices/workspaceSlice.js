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
  selectors: {
    /** In a staff workspace, or in the switcher after one, where anyone may be holding the tablet. */
    selectIsAtWork: state => Boolean(state.membershipId),
  },
});

export const { workspaceChosen, workspaceLeft, branchChosen } = workspaceSlice.actions;
export const { selectIsAtWork } = workspaceSlice.selectors;

export default workspaceSlice;
