/** A program's next task, as a `title` and a `subtitle`. */
export const describeTask = (
  { program, task, status, minutes, targets },
  { t, format, number },
) => {
  if (program === 'workout') {
    return {
      title: t(`programs.task.${status}`),
      subtitle: `${number(minutes)} ${t('health.workout.caption', targets)}`,
    };
  }
  return {
    title: task.isDue
      ? t(`programs.task.due.${task.type}`)
      : t(`programs.task.next.${program}`, { count: task.daysLeft }),
    subtitle: task.last
      ? t('programs.task.last', { when: format.recent(task.last.takenAt) })
      : t('programs.task.first'),
  };
};
