import { SignInCode } from '../../../db/models/index.js';
import { forgetExpiredSessions } from './sessions.js';
import { forgetOldSources } from './sources.js';

export default [
  {
    name: 'forget-expired-sign-ins',
    cron: '17 * * * *',
    run: async () => {
      await forgetExpiredSessions();
      await SignInCode.scope('expired').destroy();
      await forgetOldSources();
    },
  },
];
