import { wholeList } from '../../../db/wholeList.js';
import { signedIn } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { readOwnPrescriptions } from './readOwnPrescriptions.js';
import { ownPrescriptionReply } from './replies.js';

export default [
  {
    call: 'GET /me/prescriptions',
    summary: 'The prescriptions that pharmacies hold for the caller, with the repeats left',
    access: signedIn,
    reply: pageOf(ownPrescriptionReply),
    handle: async ({ person }) => wholeList(await readOwnPrescriptions(person)),
  },
];
