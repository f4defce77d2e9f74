import { describeResult } from '@ambervial/domain/programs/describeResult';

/** A program's next task, as a `title` and a `subtitle`. */
export const describeTask = (result, words) => {
  const { program, task, status } = result;
  const { t, format } = words;
  if (program === 'workout') {
    const { figure, caption } = describeResult(result, words);
    return { title: t(`programs.task.${status}`), subtitle: `${figure} ${caption}` };
  }
  return {
    title: task.isDue
      ? t(`programs.task.due.${task.type}`)
      : t(`programs.task.next.${program}`, { count: task.daysLeft }),
    subtitle: task.last
      ? t('programs.task.last', { when: format.recentInSentence(task.last.takenAt) })
      : t('programs.task.first'),
  };
};
