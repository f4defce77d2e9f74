import { isSupplied } from '../orders/suppliedLines.js';

export const isPacked = ({ status }) => ['ready', 'out_for_delivery', 'completed'].includes(status);

/** Directions come from a prescription on file, so other lines have no label. */
export const labelledLines = ({ lines }) =>
  lines.filter(line => line.prescriptionItemId && isSupplied(line));

export const hasLabels = order => isPacked(order) && labelledLines(order).length > 0;
