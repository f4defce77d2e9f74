import { describeIssue } from '@ambervial/domain/schemas/describeIssue';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newId } from '../utils/newId';
import { settled } from '../utils/settled';
import { useAction } from './useAction';
import { useNewId } from './useNewId';
import { useWriteWatch } from './useWriteWatch';

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** Compares values as the schema reads them where it can, so that "150" typed over 150 is no edit. */
const editedNames = (schema, ...versions) => {
  const parsed = versions.map(values => schema.safeParse(values).data);
  const [before, after] = parsed.every(Boolean) ? parsed : versions;
  return Object.keys(after).filter(name => !isSame(before[name], after[name]));
};

/**
 * A form checked by the same schema as its route. `onSubmit(values, {id, changes})` gets the parsed values, the
 * record's id, which is a new one unless `defaultValues` has it, and the values that were edited, which are all
 * that an edit should send. What it throws shows at the fields that the server names, or else above the button.
 * When a create's lost reply turns out to be a success, `onSubmit` runs again with the same arguments to fetch it.
 */
export const useSchemaForm = ({ schema, defaultValues, onSubmit }) => {
  const { t } = useTranslation();
  const sending = useRef(false);
  const lastSent = useRef();
  // A field that a write without a reply may have changed is sent again, even if it was typed back.
  const namesInDoubt = useRef([]);
  const frame = useRef({});
  const writes = useWriteWatch(frame);
  const form = useForm({
    defaultValues: { id: useNewId(), ...defaultValues },
    resolver: zodResolver(schema, { error: describeIssue(t) }),
  });

  const sendLast = async () => {
    const { values, id, changes } = lastSent.current;
    sending.current = true;
    writes.clearNews();
    try {
      await settled(onSubmit(values, { id, changes }));
    } finally {
      sending.current = false;
    }
  };
  const send = values => {
    const typed = form.getValues();
    const names = [
      ...editedNames(schema, form.formState.defaultValues, typed),
      ...namesInDoubt.current,
    ];
    const changes = Object.entries(values).filter(([name]) => names.includes(name));
    lastSent.current = { values, id: typed.id, changes: Object.fromEntries(changes) };
    return sendLast();
  };

  const [finishSaved, isFinishing] = useAction(async (write, { createdId }) => {
    const { values, id } = lastSent.current;
    const isCorrected = !isSame(values, schema.safeParse(form.getValues()).data);
    if (isCorrected && createdId === id) {
      form.setValue('id', newId());
    } else if (createdId) {
      await sendLast().catch(() => writes.closeAsSaved(write));
    } else if (!isCorrected) {
      writes.clearNews();
      writes.closeAsSaved(write);
    }
  });

  const showFailure = error => {
    if (error.unconfirmed) {
      namesInDoubt.current = Object.keys(lastSent.current.changes);
    }
    if (writes.handles(error, finishSaved)) {
      return;
    }
    const fields = Object.entries(error.fields ?? {}).filter(
      ([name]) => name && name !== 'id' && form.getValues(name) !== undefined,
    );
    for (const [name, message] of fields.length > 0 ? fields : [['root', error.message]]) {
      // The focus brings the first refused field of a long form into view.
      form.setError(name, { message }, { shouldFocus: name === fields[0]?.[0] });
    }
    // The refusal says that the first entry was saved, so the next try is a second one.
    if (error.code === 'errors.idReused') {
      form.setValue('id', newId());
    }
  };
  const [submit, isSubmitting] = useAction(
    async () => (await writes.maySend()) && !sending.current && form.handleSubmit(send)(),
    showFailure,
  );

  return {
    ...form,
    submit,
    isBusy: isSubmitting || isFinishing,
    isSending: () => sending.current,
    frame,
    writes,
  };
};
