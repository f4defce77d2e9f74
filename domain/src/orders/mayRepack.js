import { roleCan } from '../roles.js';
import { isDispensing } from './orderSteps.js';

/** A dispensing's new boxes need labels, which only a pharmacist makes. */
export const mayRepack = (role, order) =>
  !isDispensing(order) || roleCan(role, 'write', 'patients');
