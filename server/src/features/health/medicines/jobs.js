import { markAllMissed } from './markMissed.js';

export default [{ name: 'mark-missed-doses', cron: '* * * * *', run: () => markAllMissed() }];
