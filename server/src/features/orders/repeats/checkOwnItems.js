import { found } from '@ambervial/domain/errors';
import { PrescriptionItem } from '../../../db/models/index.js';

/** A draft may name only the items on its customer's own record at that pharmacy. */
export const checkOwnItems = async ({ tenantId, profileId }, lines) => {
  const ids = new Set(lines.flatMap(line => line.prescriptionItemId ?? []));
  if (ids.size === 0) {
    return;
  }
  const own = await PrescriptionItem.count({
    where: { id: [...ids] },
    include: {
      association: 'prescription',
      where: { tenantId },
      include: { association: 'patient', where: { profileId } },
    },
  });
  found(own === ids.size);
};
