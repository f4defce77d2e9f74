import { publishToPeople } from '../../../realtime/publish.js';

/** Has these people's tablets read their profile, roles, invites and programs again. */
export const refreshAccounts = profileIds => publishToPeople({ type: 'me.updated' }, profileIds);
