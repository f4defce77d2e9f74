import { TooLarge } from '@ambervial/domain/errors';
import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useAction } from './useAction';
import { useDevice } from './useDevice';

/** Lets the person pick a spreadsheet for `onPick`, and keeps the `failure` of the last try. */
export const usePickSheet = onPick => {
  const { files } = useDevice();
  const [failure, setFailure] = useState();

  const [pick, isReading] = useAction(async () => {
    setFailure(undefined);
    const file = await files.pickSpreadsheet();
    if (file?.size > LIMITS.importMegabytes * MEGABYTE) {
      throw new TooLarge(undefined, { megabytes: LIMITS.importMegabytes });
    }
    if (file) {
      await onPick(file);
    }
  }, setFailure);

  return { pick, isReading, failure };
};
