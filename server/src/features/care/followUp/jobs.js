import { runEveryDueCheck } from './runDueChecks.js';

// It leaves little for a reader of the list to do.
export default [{ name: 'check-follow-ups', cron: '* * * * *', run: runEveryDueCheck }];
