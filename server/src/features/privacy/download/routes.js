import { signedIn } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { downloadData } from './downloadData.js';

export default [
  {
    call: 'GET /me/data',
    summary: 'All of the caller’s data, as a JSON file',
    access: signedIn,
    reply: noContent,
    file: 'application/json',
    load: 'report',
    handle: ({ person }) => downloadData(person),
  },
];
