import { programConsentsOf, programLooksOf } from './readOwnSharing.js';

export default [
  { name: 'programConsents', read: programConsentsOf },
  { name: 'programLooks', read: programLooksOf },
];
