import { createSlice } from '@reduxjs/toolkit';

/**
 * Which workspace is open. Chosen with no membership, it is the personal space.
 * `firstRun` is 'asking' for a newcomer, then 'medicines' until that tab has opened, if that was the answer.
 */
const workspaceSlice = createSlice({
  name: 'workspace',
  initialState: { chosen: false, membershipId: null, branchId: null, firstRun: null },
  reducers: {
    workspaceChosen: (state, { payload: membershipId }) => ({
      ...state,
      chosen: true,
      membershipId,
      firstRun: null,
    }),
    firstRunMoved: (state, { payload: firstRun }) => ({ ...state, firstRun }),
    workspaceLeft: state => ({ ...state, chosen: false }),
    branchChosen: (state, { payload: branchId }) => ({ ...state, branchId }),
  },
  selectors: {
    /** In a staff workspace, or in the switcher after one, where anyone may be holding the tablet. */
    selectIsAtWork: state => Boolean(state.membershipId),
  },
});

export const { workspaceChosen, firstRunMoved, workspaceLeft, branchChosen } =
  workspaceSlice.actions;
export const { selectIsAtWork } = workspaceSlice.selectors;

export default workspaceSlice;
