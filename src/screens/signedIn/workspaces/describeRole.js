/** Where a role holds and what it is, as in "Market Street · Cashier". */
export const describeRole = ({ branchName, role }, t) =>
  `${branchName ?? t('common.allBranches')} · ${t(`terms.role.${role}`)}`;

/** The same for one of the signed-in person's own memberships. */
export const describeMembership = ({ role, branchId, branches }, t) =>
  describeRole({ role, branchName: branchId && branches[0].name }, t);
