import { z } from 'zod';

// All that staff learn of a branch beyond their reach.
export const stockElsewhere = z.object({
  branchName: z.string(),
  sellable: z.int(),
  sellableLoose: z.int(),
});
