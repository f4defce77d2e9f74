import { createSlice } from '@reduxjs/toolkit';
import { newId } from '../../utils/newId';

/** The unsent text of each thread. Its id changes only with the text, so sending it again posts it once. */
const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: { byThread: {} },
  reducers: {
    draftTyped: {
      prepare: (threadId, body) => ({ payload: { id: newId(), threadId, body } }),
      reducer: ({ byThread }, { payload: draft }) => {
        byThread[draft.threadId] = draft;
      },
    },
    draftSent: ({ byThread }, { payload: sent }) => {
      if (byThread[sent.threadId]?.id === sent.id) {
        delete byThread[sent.threadId];
      }
    },
  },
});

export const { draftTyped, draftSent } = messageDraftsSlice.actions;

export default messageDraftsSlice;
