import { signedIn } from '../../../http/access.js';
import { downloadData } from './downloadData.js';

export default [
  {
    call: 'GET /me/data',
    summary: 'All of the caller’s data, as a JSON file',
    access: signedIn,
    handle: ({ person }) => downloadData(person),
  },
];
