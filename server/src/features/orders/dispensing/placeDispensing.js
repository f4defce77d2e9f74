import { totalOf } from '@ambervial/domain/orders/suppliedLines';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { Order } from '../../../db/models/index.js';
import { nextNumber } from '../../../db/nextNumber.js';
import { reserveBag } from '../../stock/ledger/reservations.js';
import { addLines } from '../core/saveLines.js';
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
    submittedAt: now,
    statusAt: now,
  };
  await Order.bulkCreate([order], { returning: false });
  await addLines(
    id,
    lines.map((line, position) => ({ ...line, position, reviewerId: staff.id })),
  );
  await reserveBag(
    branch,
    id,
    lines.flatMap(line => line.picks),
  );
  await recordStep({ ...order, lines }, 'dispense', order, { staff });
};
