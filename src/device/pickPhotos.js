import { Refusal } from '@ambervial/domain/errors';
import { launchImageLibrary } from 'react-native-image-picker';
import { adoptPhoto } from './sessionFolder';

// A quality below 1 makes iOS write real JPEG instead of passing HEIC through.
const AS_JPEG = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const pickPhotos = async limit => {
  const { assets = [], errorCode } = await launchImageLibrary({
    ...AS_JPEG,
    selectionLimit: limit,
  });
  if (errorCode) {
    throw new Refusal('common.fileUnreadable');
  }
  return Promise.all(assets.map(({ uri }) => adoptPhoto(uri)));
};
