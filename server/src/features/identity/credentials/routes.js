import {
  passwordChangeSchema,
  pinChangeSchema,
  unlockSchema,
} from '@ambervial/domain/schemas/account';
import { pageQuery } from '@ambervial/domain/schemas/fields';
import { signedIn } from '../../../http/access.js';
import { changePassword, confirmIdentity, setPin } from './credentials.js';
import { listDevices, signOutDevice } from './devices.js';

export default [
  {
    call: 'PUT /me/password',
    summary: 'Changes the password and ends every other session',
    access: signedIn,
    body: passwordChangeSchema,
    handle: ({ person, body }) => changePassword(person, body),
  },
  {
    call: 'PUT /me/pin',
    summary: 'Sets the PIN that opens the idle lock and approves at the counter',
    access: signedIn,
    body: pinChangeSchema,
    handle: ({ person, body }) => setPin(person, body),
  },
  {
    call: 'POST /me/unlock',
    summary: 'Checks the caller’s PIN or password for the idle lock',
    access: signedIn,
    body: unlockSchema,
    handle: ({ person, body }) => confirmIdentity(person, body),
  },
  {
    call: 'GET /me/sessions',
    summary: 'The devices that the caller is signed in on',
    access: signedIn,
    query: pageQuery,
    handle: ({ person, query }) => listDevices(person, query),
  },
  {
    call: 'DELETE /me/sessions/:id',
    summary: 'Signs one of the caller’s devices out',
    access: signedIn,
    handle: ({ person, params }) => signOutDevice(person, params.id),
  },
];
