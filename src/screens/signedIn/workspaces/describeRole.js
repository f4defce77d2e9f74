/** Where a role holds and what it is, as in "Market Street · Cashier". */
export const describeRole = ({ branchName, role }, t) =>
  `${branchName ?? t('common.allBranches')} · ${t(`terms.role.${role}`)}`;
