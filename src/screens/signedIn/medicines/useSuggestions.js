import { medicineFromPack } from '@ambervial/domain/refills/medicineFrom';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { itemsOf } from '../../../api/api';
import { findByBarcode, useProductsInfiniteQuery } from '../../../api/products';
import { usePharmacyContactsQuery } from '../../../api/threads';
import { useAction } from '../../../hooks/useAction';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toast } from '../../../utils/toast';

const TYPING_PAUSE_MS = 60;
const FEWEST_LETTERS = 3;
const MOST_SUGGESTED = 4;

/** The pharmacy's `products` that match the name being typed. To `pick` or `scan` one fills in the form. */
export const useSuggestions = isWanted => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { homeBranchId } = useWorkspace().profile;
  const chosenId = useSelector(state => homeBranchId ?? state.shop.branchId);
  // Someone who linked their record at the counter may never have opened the shop.
  const { data: linked } = usePharmacyContactsQuery(undefined, { skip: Boolean(chosenId) });
  const branchId = chosenId ?? linked?.[0]?.branchId;
  const { getValues, setValue } = useFormContext();
  const [name, strength] = useWatch({ name: ['name', 'strength'] });
  const [picked, setPicked] = useState();
  const [q] = useDebounce(name.trim(), TYPING_PAUSE_MS);

  const isOffered = Boolean(isWanted && branchId);
  const isSearching = isOffered && q.length >= FEWEST_LETTERS && name !== picked?.name;
  const { data } = useProductsInfiniteQuery(
    isSearching ? { branchId, q, limit: MOST_SUGGESTED } : skipToken,
  );

  // Under another name or strength it may be another product, which a refill must not order unasked.
  useEffect(() => {
    if (picked) {
      setValue(
        'productId',
        name === picked.name && strength === picked.strength ? picked.productId : null,
      );
    }
  }, [picked, name, strength, setValue]);

  const pick = product => {
    const medicine = medicineFromPack(product);
    const stock = getValues('stockCount');
    const typed = stock && stock !== picked?.stockCount && { stockCount: stock };

    Object.entries({ ...medicine, ...typed }).forEach(([field, value]) =>
      setValue(field, value, { shouldDirty: true, shouldValidate: true }),
    );
    setPicked(medicine);
    Keyboard.dismiss();
  };

  const [scan] = useAction(async barcode => {
    const product = await dispatch(findByBarcode({ barcode, branchId }));
    return product ? pick(product) : toast(t('medicines.form.unknownBox'), { isError: true });
  });

  return { isOffered, products: isSearching ? itemsOf(data) : [], pick, scan };
};
