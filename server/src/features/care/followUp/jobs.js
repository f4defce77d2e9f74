import { runEveryDueCheck } from './runDueChecks.js';

// It leaves little for a reader of the list to do, and removes what came from an ended consent or an erased record.
export default [{ name: 'check-follow-ups', cron: '* * * * *', run: runEveryDueCheck }];
