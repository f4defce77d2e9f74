import { eraseAccounts } from './eraseAccounts.js';

export default [{ name: 'erase-accounts', cron: '*/10 * * * *', run: eraseAccounts }];
