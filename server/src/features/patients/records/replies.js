import { z } from 'zod';
import { Patient, Sale, SaleLine } from '../../../db/models/index.js';
import { decimal, fieldsOf } from '../../../http/replies.js';

const nameAndPhone = z.object(fieldsOf(Patient, 'id fullName phone'));

const leftOutForCashiers = shape => z.object(shape).partial().shape;

// A list is not audited, so it holds nothing clinical for anyone.
export const listedPatient = nameAndPhone
  .extend(leftOutForCashiers({ ...fieldsOf(Patient, 'dob sex address'), usesApp: z.boolean() }))
  .meta({ id: 'ListedPatient' });

export const patientReply = listedPatient
  .extend(
    leftOutForCashiers(fieldsOf(Patient, 'profileId language allergies notes version createdAt')),
  )
  .extend({ ...fieldsOf(Patient, 'creditLimit'), balance: decimal.optional() })
  .extend(
    leftOutForCashiers({
      account: z.object({ name: z.string(), differs: z.boolean() }).nullable(),
    }),
  )
  .meta({ id: 'Patient' });

export const visitReply = z
  .object({
    ...fieldsOf(Sale, 'id branchId receiptNo orderId businessDate at'),
    branchName: z.string(),
    items: z.array(
      z.object({
        ...fieldsOf(SaleLine, 'productId name qty looseQty packSize'),
        returnedQty: z.int(),
        returnedLooseQty: z.int(),
        hasLabel: z.boolean(),
      }),
    ),
  })
  .meta({ id: 'PatientVisit' });
