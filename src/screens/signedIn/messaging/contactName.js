export const contactName = ({ pharmacyName, branchName }) => `${pharmacyName} · ${branchName}`;
