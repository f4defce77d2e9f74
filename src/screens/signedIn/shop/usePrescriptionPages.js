import { useState } from 'react';
import { useRemovePrescriptionMutation, useUploadPrescriptionMutation } from '../../../api/orders';
import { newId } from '../../../utils/newId';

/** A draft's prescription pages. One that is on its way has the `share` sent so far, or the `error` that stopped it. */
export const usePrescriptionPages = draft => {
  const [upload] = useUploadPrescriptionMutation();
  const [removeStored] = useRemovePrescriptionMutation();
  const [photos, setPhotos] = useState({});
  const stored = draft.order?.prescriptions ?? [];
  const pages = [
    ...stored.map(page => ({ ...page, file: photos[page.id]?.file, isSent: true })),
    ...Object.values(photos).filter(({ id }) => !stored.some(page => page.id === id)),
  ];
  const failed = pages.filter(page => page.error);

  const show = ({ id, file }, progress) =>
    setPhotos(shown => ({ ...shown, [id]: { id, file, ...progress } }));
  const sendOne = async page => {
    const onProgress = share => show(page, { share });
    const { id: orderId } = await draft.save();
    await upload({ orderId, id: page.id, file: page.file, onProgress }).unwrap();
    show(page, { isSent: true });
  };
  /** Sends pages in turn, so that they keep their order, and gives the last failure if there was one. */
  const send = async some => {
    let failure;
    some.forEach(page => show(page, { share: 0 }));
    for (const page of some) {
      try {
        await sendOne(page);
      } catch (error) {
        show(page, { error });
        failure = error;
      }
    }
    return failure;
  };

  return {
    pages,
    hasFailed: failed.length > 0,
    isSending: pages.some(page => !page.isSent && !page.error),
    add: files => send(files.map(file => ({ id: newId(), file }))),
    retry: (some = failed) => send(some),
    remove: async ({ id, isSent }) => {
      if (isSent) {
        await removeStored(id).unwrap();
      }
      setPhotos(({ [id]: removed, ...others }) => others);
    },
  };
};
