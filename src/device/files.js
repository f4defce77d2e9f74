import { Refusal } from '@ambervial/domain/errors';
import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { adoptFile, clearSessionFolder, pathOf, SESSION_FOLDER, uriOf } from './sessionFolder';

const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText].flat();

// The library puts a name into a path or a header as it is.
const safeName = name => name.replace(/[/\\:*?"<>|#%\r\n]+/g, '-');

/** The library's own timeout does not cover a whole transfer, so one that stops moving is cancelled here. */
const untilStalled = async (task, idleTimeoutMs, onProgress) => {
  let timer;
  const moved = (done, total) => {
    clearTimeout(timer);
    timer = setTimeout(() => task.cancel(), idleTimeoutMs);
    onProgress?.(done / total);
  };
  moved(0, 1);
  task.uploadProgress(moved).progress(moved);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
  }
};

const upload = async ({
  url,
  method,
  headers,
  field,
  file,
  fields = {},
  idleTimeoutMs,
  onProgress,
}) => {
  const task = BlobUtil.config({ timeout: idleTimeoutMs }).fetch(
    method,
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      {
        name: field,
        filename: safeName(file.name),
        type: file.type,
        data: BlobUtil.wrap(pathOf(file.uri)),
      },
    ],
  );
  const response = await untilStalled(task, idleTimeoutMs, onProgress);
  return { status: response.info().status, text: await response.text() };
};

const download = async ({ url, headers, name, idleTimeoutMs }) => {
  const path = `${SESSION_FOLDER}/${safeName(name)}`;
  const response = await untilStalled(
    BlobUtil.config({ path }).fetch('GET', url, headers),
    idleTimeoutMs,
  );
  const { status } = response.info();
  // Read from a file, the response's own text() would garble accents.
  return status < 300
    ? { status, file: { uri: uriOf(path), name } }
    : { status, text: await response.readFile('utf8') };
};

const pickSpreadsheet = async () => {
  const [picked] = await pick({ type: SPREADSHEET_TYPES }).catch(error =>
    error.code === errorCodes.OPERATION_CANCELED
      ? []
      : Promise.reject(new Refusal('common.fileUnreadable')),
  );
  if (!picked) {
    return null;
  }
  const name = picked.name ?? 'spreadsheet';
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'spreadsheet' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Refusal('common.fileUnreadable');
  }
  return {
    uri: await adoptFile(copy.localUri, 'upload'),
    name,
    type: picked.type ?? 'text/csv',
    size: picked.size,
  };
};

export const files = {
  upload,
  download,
  pickSpreadsheet,
  share: file => Share.open({ url: file.uri, failOnCancel: false }),
  clear: clearSessionFolder,
};
