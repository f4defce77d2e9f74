import { skipToken } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import { usePharmacyQuery } from '../../../api/pharmacies';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { pharmacyChosen } from '../../../redux/slices/shopSlice';

/** The pharmacy that the person shops at. They `mustChoose` when there is none, or it no longer takes orders. */
export const useShopPharmacy = () => {
  const dispatch = useDispatch();
  const { profile } = useWorkspace();
  const branchId = useSelector(state => state.shop.branchId) ?? profile.homeBranchId;
  const query = usePharmacyQuery(branchId ?? skipToken);
  const mustChoose = !branchId || query.error?.status === 404;

  return {
    branchId,
    query,
    mustChoose,
    pharmacy: mustChoose ? undefined : query.currentData,
    choose: ({ id }) => dispatch(pharmacyChosen(id)),
  };
};
