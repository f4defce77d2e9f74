import {
  passwordChangeSchema,
  pinChangeSchema,
  unlockSchema,
} from '@ambervial/domain/schemas/account';
import { pageQuery } from '@ambervial/domain/schemas/fields';
import { signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { changePassword, confirmIdentity, setPin } from './credentials.js';
import { listDevices } from './queries.js';
import { deviceReply } from './replies.js';
import { signOutDevice } from './signOutDevice.js';

export default [
  {
    call: 'PUT /me/password',
    summary: 'Changes the password and ends every other session',
    access: signedIn,
    body: passwordChangeSchema,
    reply: noContent,
    handle: ({ person, body }) => changePassword(person, body),
  },
  {
    call: 'PUT /me/pin',
    summary: 'Sets the PIN that opens the idle lock and approves at the counter',
    access: signedIn,
    body: pinChangeSchema,
    reply: noContent,
    handle: ({ person, body }) => setPin(person, body),
  },
  {
    call: 'POST /me/unlock',
    summary: 'Checks the caller’s PIN or password for the idle lock',
    access: signedIn,
    body: unlockSchema,
    reply: noContent,
    handle: ({ person, body }) => confirmIdentity(person, body),
  },
  {
    call: 'GET /me/sessions',
    summary: 'The devices that the caller is signed in on',
    access: signedIn,
    query: pageQuery,
    reply: pageOf(deviceReply),
    handle: ({ person, query }) => listDevices(person, query),
  },
  {
    call: 'DELETE /me/sessions/:id',
    summary: 'Signs one of the caller’s devices out',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => signOutDevice(person, params.id),
  },
];
