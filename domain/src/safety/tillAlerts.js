/** Whether an alert interrupts a sale that has no sign-off. Buying the same remedy again is everyday, so that does not. */
export const interruptsSale = ({ kind, severity }) => severity !== 'note' && kind !== 'duplicate';
