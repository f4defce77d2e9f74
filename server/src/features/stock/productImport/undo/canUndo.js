/** Whether an import has ended with something saved that is still to be taken back. */
export const canUndo = run =>
  ['done', 'failed'].includes(run.status) &&
  run.review !== 'awaited' &&
  run.hasRows &&
  run.created + run.updated + run.lotsAdded > 0;
