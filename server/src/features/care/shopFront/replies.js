import { z } from 'zod';
import { shopProduct } from '../../stock/productStock/replies.js';

export const shopFrontReply = z.object({
  boughtBefore: z.array(shopProduct),
  popular: z.array(shopProduct),
});
