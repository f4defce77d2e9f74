import { useSuppliersInfiniteQuery } from '../../../api/suppliers';
import { useSearch } from '../../../hooks/useSearch';

/** The props of a SupplierList. */
export const useSupplierSearch = () => {
  const [q, search] = useSearch();

  return { search, query: useSuppliersInfiniteQuery({ q }) };
};
