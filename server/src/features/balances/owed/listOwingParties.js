import { PARTIES } from '@ambervial/domain/balances/parties';
import { roleCan } from '@ambervial/domain/roles';
import { wholeList } from '../../../db/wholeList.js';
import { findPartiesWithEntries } from './queries.js';

/** The app shows credit and insurers only once a pharmacy uses them. */
export const listOwingParties = async staff => {
  const visible = Object.keys(PARTIES).filter(
    party => PARTIES[party].owe && roleCan(staff.role, 'read', ...PARTIES[party].modules),
  );
  return wholeList(await findPartiesWithEntries(staff, visible));
};
