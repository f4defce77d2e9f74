import { givenProductOf, planSupply } from '@ambervial/domain/prescriptions/planSupply';
import { useDispensingShelvesQuery } from '../../../api/prescriptions';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** Each line's `planSupply` at the branch at hand, and the query for the `shelves`. */
export const useSupplyPlans = (lines, itemsOnFile) => {
  const { branch, tenant } = useWorkspace();
  const productIds = lines.map(line => givenProductOf(line).id);
  const shelves = useDispensingShelvesQuery(
    { branchId: branch.id, productIds },
    { skip: lines.length === 0 },
  );

  const plans = lines.map((line, index) =>
    planSupply(line, {
      onFile: itemsOnFile.find(item => item.id === line.itemId),
      shelf: shelves.data?.items.find(({ product }) => product.id === productIds[index]),
      currency: tenant.currency,
    }),
  );
  return { plans, shelves };
};
