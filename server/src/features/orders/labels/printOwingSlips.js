import { branchOf } from '@ambervial/domain/branchReach';
import { Conflict } from '@ambervial/domain/errors';
import { describeOwingSlip } from '@ambervial/domain/labels/describeLabels';
import { owingsOf } from '../owings/queries.js';
import { labelContext } from './labelContext.js';
import { labelsPdf } from './labelsPdf.js';

export const printOwingSlips = async (reader, patientId, { branchId, printer }) => {
  const context = await labelContext(reader, {
    patientId,
    branchId: branchOf(reader.staff, branchId).id,
  });
  const { branch, patient, t, format } = context;
  const owings = await owingsOf(branch, patient.id);
  if (owings.length === 0) {
    throw new Conflict('owings.refusal.notOwed');
  }
  const slips = owings.map(owing => describeOwingSlip({ ...context, ...owing }, t, format));
  return labelsPdf(reader.t('labels.slip.fileName'), slips, { ...context, printer });
};
