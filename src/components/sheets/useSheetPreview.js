import { useRef, useState } from 'react';
import { newId } from '../../utils/newId';

/**
 * The `choices` made about a file, and its latest `preview`, which `isCurrent` once it was read with them.
 * Each preview has an `id` for the import that saves it.
 */
export const useSheetPreview = (
  { file, preview: firstPreview },
  fields,
  [readPreview, { isLoading }],
) => {
  const [choices, setChoices] = useState({ answers: {} });
  const [read, setRead] = useState(() => ({ choices, preview: firstPreview, id: newId() }));
  const asked = useRef();
  // The server guesses any field that is left out, so those without a column are sent as null.
  const noColumns = Object.fromEntries(fields.map(({ value }) => [value, null]));

  const readWith = async next => {
    asked.current = next;
    setChoices(next);
    const preview = await readPreview({ file, ...next }).unwrap();
    if (asked.current === next) {
      setRead({ choices: next, preview, id: newId() });
    }
  };

  return {
    id: read.id,
    preview: read.preview,
    choices,
    columns: choices.columns ?? { ...noColumns, ...read.preview.columns },
    isCurrent: read.choices === choices,
    isLoading,
    setChoices,
    readWith,
  };
};
