import BlobUtil from 'react-native-blob-util';
import { newId } from '../utils/newId';

const { fs } = BlobUtil;

/** Holds every file of a session, so that signing out can remove them. Android shares only from the cache. */
export const SESSION_FOLDER = `${fs.dirs.CacheDir}/session`;

export const pathOf = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOf = path => encodeURI(`file://${path}`);

/** Takes over the temporary file that the camera or a picker left, and gives its new address. */
export const adoptFile = async (uri, extension) => {
  const folder = `${SESSION_FOLDER}/${newId()}`;
  const path = `${folder}/file.${extension}`;
  await fs.mkdir(folder);
  await fs.mv(pathOf(uri), path);
  return uriOf(path);
};

export const adoptPhoto = async uri => ({
  uri: await adoptFile(uri, 'jpg'),
  name: 'photo.jpg',
  type: 'image/jpeg',
});

export const clearSessionFolder = async () =>
  (await fs.exists(SESSION_FOLDER)) && fs.unlink(SESSION_FOLDER);
