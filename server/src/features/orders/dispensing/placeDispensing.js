import { randomUUID } from 'node:crypto';
import { totalOf } from '@ambervial/domain/orders/suppliedLines';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { insertTogether } from '../../../db/insertTogether.js';
import { Order, OrderLine } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { reserveBag } from '../../stock/ledger/reservations.js';
import { lineRowsOf } from '../core/saveLines.js';
import { recordStep } from '../core/takeStep.js';

/** Stores a dispensing as a pickup that is ready from the start, with its lines' `picks` in its bag. */
export const placeDispensing = async (staff, { id, branch, patient, lines }) => {
  const now = new Date();
  const order = {
    id,
    tenantId: staff.tenantId,
    branchId: branch.id,
    patientId: patient.id,
    profileId: patient.profileId,
    dispenserId: staff.id,
    number: await nextNumber(staff.tenantId, 'order'),
    status: 'ready',
    version: 1,
    fulfilment: 'pickup',
    ...pricingOf(staff.tenant),
    total: totalOf({ ...staff.tenant, lines }),
    createdAt: now,
    submittedAt: now,
    statusAt: now,
  };
  const reviewed = lines.map((line, position) => ({
    ...line,
    id: randomUUID(),
    position,
    reviewerId: staff.id,
  }));
  await insertTogether([Order, [order]], [OrderLine, lineRowsOf(id, reviewed)]);
  await reserveBag(
    branch,
    id,
    lines.flatMap(line => line.picks),
  );
  await recordStep({ ...order, lines }, 'dispense', order, { staff });
};
