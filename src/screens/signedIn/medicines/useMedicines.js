import { withChanges } from '@ambervial/domain/medicines/doseLogs';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { queuedChanges } from '../../../api/doseLogs';
import { useMedicinesQuery } from '../../../api/medicines';

/** Gives `{medicines, query}`: the person's medicines, stopped ones too, as they stand once the offline queue has arrived. */
export const useMedicines = () => {
  const query = useMedicinesQuery();
  const queue = useSelector(state => state.queue);

  const medicines = useMemo(() => {
    const changes = queuedChanges(queue);
    return query.data?.items.map(medicine => withChanges(medicine, changes, Date.now())) ?? [];
  }, [query.data, queue]);

  return { medicines, query };
};
