import { roleCan } from '@ambervial/domain/roles';
import { useEffect } from 'react';
import { forgetOtherCatalogues } from '../api/storedCatalogue';
import { useSession } from './useSession';

/** Removes from the tablet the catalogue of any pharmacy where this person may no longer sell. */
export const useCatalogueCleanUp = memberships => {
  const { account } = useSession();

  useEffect(() => {
    const sellingAt = memberships?.filter(({ role }) => roleCan(role, 'write', 'pos'));
    if (sellingAt) {
      forgetOtherCatalogues(
        account,
        sellingAt.map(({ tenant }) => tenant.id),
      );
    }
  }, [account, memberships]);
};
