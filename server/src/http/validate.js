import { Refusal } from '@ambervial/domain/errors';
import { describeIssue } from '@ambervial/domain/schemas/describeIssue';

const MOST_FIELD_ERRORS = 50;

export const validate = (schema, input, t) => {
  const { data, error } = schema.safeParse(input, { error: describeIssue(t) });
  if (!error) {
    return data;
  }
  const issues = error.issues.slice(0, MOST_FIELD_ERRORS);
  const fields = Object.fromEntries(
    issues.toReversed().map(issue => [issue.path.join('.'), issue.message]),
  );
  const [{ params, path, message }] = issues;
  throw params?.code
    ? new Refusal(params.code, params.values, { details: { fields } })
    : new Refusal(
        'errors.invalid',
        { field: path.join('.') || 'JSON', problem: message },
        { details: { fields } },
      );
};
