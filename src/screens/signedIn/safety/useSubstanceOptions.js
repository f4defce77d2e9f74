import { useMemo } from 'react';
import { useSubstancesQuery } from '../../../api/safety';

// The other names are in the label so that the picker's search finds them.
const optionOf = ({ name, otherNames }) => ({
  value: name,
  label: otherNames.length > 0 ? `${name} (${otherNames.join(', ')})` : name,
});

/** Gives `[query, options]` for picking one of the reference's substances. */
export const useSubstanceOptions = () => {
  const query = useSubstancesQuery();
  return [query, useMemo(() => query.data?.items.map(optionOf) ?? [], [query.data])];
};
