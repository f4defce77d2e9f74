import { Refusal } from '@ambervial/domain/errors';
import { inUseAt } from '@ambervial/domain/formerValues';
import { RECEIPT_DETAILS } from '@ambervial/domain/printing/receiptDetails';
import { startOfDate } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { Branch, FormerReceiptDetail } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';

// A sale stores no heading. Each change keeps the value before it, and a receipt looks up those of its own time.

/** Makes the new value of a changed `owner`'s field that of every receipt after `start`. */
const useFrom = async (owner, field, start) => {
  const ofField = { ownerId: owner.id, field };
  const overtaken = { where: { ...ofField, usedUntil: { [Op.gte]: start } } };
  const { value } = inUseAt(await FormerReceiptDetail.findAll(overtaken), start) ?? {
    value: owner.previous(field),
  };
  await FormerReceiptDetail.destroy(overtaken);
  await FormerReceiptDetail.create({ ...ofField, value, usedUntil: start });
};

/**
 * Call it before saving the `changes` to a 'tenant' or a 'branch', under the pharmacy's lock. They are for new receipts,
 * unless they correct those since the date `onReceiptsSince`.
 */
export const keepReceiptDetails = async (staff, kind, owner, { onReceiptsSince, ...changes }) => {
  const fields = RECEIPT_DETAILS[kind].filter(field =>
    onReceiptsSince ? changes[field] !== undefined : owner.changed(field),
  );
  const { timeZone } = kind === 'branch' ? owner : staff.branches[0];
  const start = onReceiptsSince ? startOfDate(onReceiptsSince, timeZone) : new Date();
  if (onReceiptsSince && start > Date.now()) {
    throw new Refusal('printing.sinceFuture', {}, { field: 'onReceiptsSince' });
  }

  for (const field of fields) {
    await useFrom(owner, field, start);
  }
  if (onReceiptsSince && fields.length > 0) {
    await audit(
      staff,
      `${kind}.receiptsCorrected`,
      { id: owner.id, branchId: kind === 'branch' ? owner.id : null },
      { name: owner.name, sinceDate: onReceiptsSince },
    );
  }
};

/** Gives `valueOf(owner, field)`: what a detail of one of the `owners` was at an instant. */
const readValuesAt = async (owners, at) => {
  const formers = await FormerReceiptDetail.findAll({
    where: { ownerId: owners.map(({ id }) => id), usedUntil: { [Op.gt]: at } },
    raw: true,
  });
  return (owner, field) => {
    const own = formers.filter(former => former.ownerId === owner.id && former.field === field);
    return (inUseAt(own, at) ?? { value: owner[field] }).value;
  };
};

/** The `pharmacyName` and the `branchName` of a receipt that was issued at an instant. */
export const readReceiptNames = async (tenant, branch, at) => {
  const valueOf = await readValuesAt([tenant, branch], at);
  return { pharmacyName: valueOf(tenant, 'name'), branchName: valueOf(branch, 'name') };
};

/** The `tenant` and the `branch` of a receipt that was issued at an instant, each with its `RECEIPT_DETAILS`. */
export const readReceiptDetails = async (branchId, at) => {
  const branch = await Branch.findByPk(branchId, { include: 'tenant' });
  const valueOf = await readValuesAt([branch.tenant, branch], at);
  const detailsOf = (kind, owner) =>
    Object.fromEntries(RECEIPT_DETAILS[kind].map(field => [field, valueOf(owner, field)]));

  return { tenant: detailsOf('tenant', branch.tenant), branch: detailsOf('branch', branch) };
};
