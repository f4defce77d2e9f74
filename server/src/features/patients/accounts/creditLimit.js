import { NotAllowed } from '@ambervial/domain/errors';
import { exactMoney } from '@ambervial/domain/money';
import { roleCan } from '@ambervial/domain/roles';
import { auditPatient } from '../records/recordChange.js';

/** A record's details or changes, with any limit among them checked. */
export const withCheckedLimit = ({ role, tenant }, details) => {
  if (!details.creditLimit) {
    return details;
  }
  if (!roleCan(role, 'write', 'credit')) {
    throw new NotAllowed('credit.mayNotSetLimit');
  }
  return {
    ...details,
    creditLimit: exactMoney(details.creditLimit, tenant.currency, 'creditLimit'),
  };
};

export const auditLimit = async (staff, patient, formerLimit = null) => {
  const { creditLimit } = patient;
  if (creditLimit !== formerLimit) {
    const action = creditLimit === null ? 'patient.creditStopped' : 'patient.limitSet';
    await auditPatient(staff, action, patient, { limitAmount: creditLimit });
  }
};
