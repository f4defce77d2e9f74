import { hasIdled } from '@ambervial/domain/admin/rules';
import { createSlice } from '@reduxjs/toolkit';

/** When a session was last used. Once it has idled, only `unlocked` starts the clock again. */
const idleLockSlice = createSlice({
  name: 'idleLock',
  initialState: { sessionId: null, activeAt: null, isLocked: false, coversPersonalSpace: false },
  reducers: {
    activityNoted: (state, { payload: { now, minutes } }) =>
      hasIdled({ activeAt: state.activeAt, now, minutes })
        ? { ...state, isLocked: true }
        : { ...state, activeAt: now },
    locked: state => ({ ...state, isLocked: true }),
    unlocked: (state, { payload: { sessionId, now } }) => ({
      ...state,
      sessionId,
      activeAt: now,
      isLocked: false,
    }),
    personalSpaceCovered: state => ({ ...state, coversPersonalSpace: true }),
  },
});

export const { activityNoted, locked, unlocked, personalSpaceCovered } = idleLockSlice.actions;

export default idleLockSlice;
