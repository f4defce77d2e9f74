import { eraseClosedRecords } from './eraseClosedRecords.js';

export default [{ name: 'erase-closed-records', cron: '35 * * * *', run: eraseClosedRecords }];
