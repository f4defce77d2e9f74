import { z } from 'zod';

export const codeSentReply = z.object({ expiresInMinutes: z.int() });
