import { z } from 'zod';
import { id } from '../../../http/replies.js';

export const codeSentReply = z.object({ expiresInMinutes: z.int() });

export const sessionReply = z
  .object({ token: z.string(), profileId: id, deviceKey: z.string() })
  .meta({ id: 'Session' });
