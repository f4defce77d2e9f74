import { Refusal } from '@ambervial/domain/errors';
import { startTransition, useRef, useState } from 'react';
import i18n from '../i18n';
import { settled } from '../utils/settled';
import { toastError } from '../utils/toast';
import { toastOutcome } from '../utils/toastOutcome';

const toastFailure = error => {
  toastError(error);
  if (error.unconfirmed) {
    toastOutcome(error.unconfirmed);
  }
};

/**
 * Wraps work that a tap starts: it cannot run twice at once, `isBusy` says that it runs, and a failure is shown.
 * Gives `[run, isBusy]`.
 */
export const useAction = (work, onError = toastFailure) => {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  const run = async (...args) => {
    if (isRunning.current) {
      return;
    }
    try {
      const result = work(...args);
      if (result?.then) {
        isRunning.current = true;
        // Work that ends at once is then never drawn as busy.
        startTransition(() => setBusy(true));
        await settled(result);
      }
    } catch (error) {
      const message = error instanceof Refusal ? i18n.t(error.code, error.values) : error.message;
      onError({ ...error, message, ...(error.field && { fields: { [error.field]: message } }) });
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  };
  return [run, isBusy];
};
