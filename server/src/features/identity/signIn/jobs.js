import { Session, SignInCode } from '../../../db/models/index.js';
import { forgetOldSources } from './sources.js';

export default [
  {
    name: 'forget-expired-sign-ins',
    cron: '17 * * * *',
    run: async () => {
      await Session.scope('expired').destroy();
      await SignInCode.scope('expired').destroy();
      await forgetOldSources();
    },
  },
];
