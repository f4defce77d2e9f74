import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddProductMutation,
  useChangeProductMutation,
  useSetProductPhotoMutation,
} from '../../../api/products';

const keyOf = photo => photo?.uri ?? photo?.photoId ?? null;

/**
 * Gives the product form's `save`. The details and the photo are two writes, so it remembers which went through:
 * saving again after a failure adds no second product, and sends no photo twice.
 */
export const useProductSaver = product => {
  const { t } = useTranslation();
  const [add] = useAddProductMutation();
  const [change] = useChangeProductMutation();
  const [setPhoto] = useSetProductPhotoMutation();
  const addedId = useRef();
  const savedPhoto = useRef(keyOf(product));

  const savePhoto = async (id, file) => {
    if (keyOf(file) === savedPhoto.current) {
      return;
    }
    // Until the server answers, it may hold either photo.
    savedPhoto.current = undefined;
    const { error } = await setPhoto({ id, file });
    if (error) {
      const wording = product ? 'products.photo.failed' : 'products.photo.addedWithout';
      throw new Error(t(wording, { reason: error.message }));
    }
    savedPhoto.current = keyOf(file);
  };

  return async ({ photo, ...details }, { id, changes: { photo: newPhoto, ...changes } }) => {
    if (product || addedId.current === id) {
      const productId = product?.id ?? id;
      // The details go last, since the form closes by itself once a lost reply to them is confirmed.
      await savePhoto(productId, photo);
      await change({ ...(product ? changes : details), id: productId }).unwrap();
    } else {
      await add({ ...details, id }).unwrap();
      addedId.current = id;
      await savePhoto(id, photo);
    }
  };
};
