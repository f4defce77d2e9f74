import { z } from 'zod';
import { instant } from '../../../http/replies.js';

export const deletionRequestReply = z.object({ deletionRequestedAt: instant });
