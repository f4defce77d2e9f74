import { describeIssue } from '@ambervial/domain/schemas/describeIssue';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { settled } from '../utils/settled';
import { useAction } from './useAction';

/**
 * A form checked by the same schema as its route. `onSubmit` gets the parsed values; what it throws shows
 * at the fields that the server names, or else above the button.
 */
export const useSchemaForm = ({ schema, defaultValues, onSubmit }) => {
  const { t } = useTranslation();
  const sending = useRef(false);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: describeIssue(t) }),
  });

  const showRefusal = error => {
    const fields = Object.entries(error.fields ?? {}).filter(
      ([name]) => name && form.getValues(name) !== undefined,
    );
    for (const [name, message] of fields.length > 0 ? fields : [['root', error.message]]) {
      form.setError(name, { message });
    }
  };
  const send = async values => {
    sending.current = true;
    try {
      await settled(onSubmit(values));
    } finally {
      sending.current = false;
    }
  };
  const [submit, isBusy] = useAction(() => form.handleSubmit(send)(), showRefusal);

  return { ...form, submit, isBusy, isSending: () => sending.current };
};
