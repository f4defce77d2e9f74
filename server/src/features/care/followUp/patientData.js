import { notesOf, outcomesOf } from './outcomes.js';

export default [
  { name: 'followUpCalls', read: outcomesOf },
  { name: 'followUpNotes', hiddenFromAdmins: true, read: notesOf },
];
