const FORMAT_MESSAGES = {
  email: 'validation.email',
  date: 'validation.date',
  datetime: 'validation.date',
  time: 'validation.time',
};
const TYPE_MESSAGES = { number: 'validation.number', int: 'validation.wholeNumber' };
const TOO_BIG_MESSAGES = { string: 'validation.tooLong', array: 'validation.tooMany' };
const TOO_SMALL_MESSAGES = { string: 'validation.tooShort', array: 'validation.tooFew' };

const MESSAGE_OF = {
  invalid_type: issue => TYPE_MESSAGES[issue.expected],
  invalid_format: issue => FORMAT_MESSAGES[issue.format],
  invalid_value: () => 'validation.choice',
  too_big: issue => TOO_BIG_MESSAGES[issue.origin] ?? 'validation.atMost',
  too_small: issue =>
    TOO_SMALL_MESSAGES[issue.origin] ??
    (issue.inclusive ? 'validation.atLeast' : 'validation.moreThan'),
};

/** A zod error map that words every issue in the reader's language. */
export const describeIssue = t => issue => {
  if ([undefined, null, ''].includes(issue.input)) {
    return t('validation.required');
  }
  if (issue.params?.code) {
    return t(issue.params.code, issue.params.values);
  }
  const { minimum, maximum } = issue;
  return t(MESSAGE_OF[issue.code]?.(issue) ?? 'validation.invalid', { minimum, maximum });
};
