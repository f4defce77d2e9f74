import { publish } from '../../../realtime/publish.js';

/** Tells the person's other tablets, so that their lists and reminders follow. */
export const publishChange = ({ id, profileId }) =>
  publish({ type: 'medicine.updated', medicineId: id }, { profileIds: [profileId] });
