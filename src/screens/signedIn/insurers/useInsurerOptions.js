import { itemsOf } from '../../../api/api';
import { useInsurersInfiniteQuery } from '../../../api/insurers';

/** The insurers that the pharmacy accepts, for a SelectInput. */
export const useInsurerOptions = queryOptions =>
  itemsOf(useInsurersInfiniteQuery({}, queryOptions).data)
    .filter(insurer => !insurer.archived)
    .map(({ id, name }) => ({ value: id, label: name }));
