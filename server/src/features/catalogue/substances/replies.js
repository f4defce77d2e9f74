import { z } from 'zod';
import { OwnPair } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

const names = z.array(z.string());

export const substanceReply = z.object({ name: z.string(), otherNames: names });

export const productSubstancesReply = z
  .object({ substances: names, isPartial: z.boolean(), isCorrected: z.boolean() })
  .meta({ id: 'ProductSubstances' });

export const ownPairReply = z
  .object(fieldsOf(OwnPair, 'id a b severity note createdAt'))
  .meta({ id: 'OwnPair' });
