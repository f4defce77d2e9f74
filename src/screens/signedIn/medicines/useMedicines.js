import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ANSWER_ONLY } from '../../../api/api';
import { withQueued } from '../../../api/doseLogs';
import { useMedicinesQuery } from '../../../api/medicines';

/** Gives `{medicines, query}`: the person's medicines, stopped ones too, as they stand once the offline queue has arrived. */
export const useMedicines = () => {
  const query = useMedicinesQuery(undefined, ANSWER_ONLY);
  const queue = useSelector(state => state.queue);

  const medicines = useMemo(() => withQueued(query.data?.items ?? [], queue), [query.data, queue]);

  return { medicines, query };
};
