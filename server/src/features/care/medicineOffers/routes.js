import { offerAcceptanceSchema } from '@ambervial/domain/schemas/repeats';
import { wholeList } from '../../../db/wholeList.js';
import { signedIn } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { topUp } from '../homeTopUps/replies.js';
import { acceptMedicineOffer, dismissMedicineOffer } from './answerOffer.js';
import { readOffers } from './readOffers.js';
import { offerReply } from './replies.js';

export default [
  {
    call: 'GET /medicine-offers',
    summary: 'What was lately dispensed to the caller, and is not yet in their medicines',
    access: signedIn,
    reply: pageOf(offerReply),
    handle: async ({ person }) => wholeList(await readOffers(person)),
  },
  {
    call: 'POST /medicine-offers/:id/accept',
    summary: 'Gives the caller’s medicines the label’s schedule and stock, once',
    access: signedIn,
    body: offerAcceptanceSchema,
    reply: topUp,
    handle: ({ person, params, body }) => acceptMedicineOffer(person, params.id, body),
  },
  {
    call: 'POST /medicine-offers/:id/dismiss',
    summary: 'Turns an offer down, and leaves the caller’s medicines as they are',
    access: signedIn,
    reply: topUp,
    handle: ({ person, params }) => dismissMedicineOffer(person, params.id),
  },
];
