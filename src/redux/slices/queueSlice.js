import { createSlice } from '@reduxjs/toolkit';

/** What screens see of the offline queue. A `sent` item stays until the server's own copy has been fetched. */
const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    queueRead: (items, { payload: stored }) => {
      const sent = items.filter(item => item.sent);
      const read = [...sent, ...stored.filter(({ key }) => !sent.some(item => item.key === key))];
      // The queue is read often, and screens need not be drawn again when it is as it was.
      return JSON.stringify(read) === JSON.stringify(items) ? items : read;
    },
    itemSent: (items, { payload: key }) =>
      items.map(item => (item.key === key ? { ...item, sent: true } : item)),
    itemsSettled: (items, { payload: keys }) => items.filter(item => !keys.includes(item.key)),
  },
});

export const { queueRead, itemSent, itemsSettled } = queueSlice.actions;

export default queueSlice;
