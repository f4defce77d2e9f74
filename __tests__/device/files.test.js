import { pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import { files } from '../../src/device/files';
import { pickPhotos } from '../../src/device/pickPhotos';

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {},
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => {
  const fetch = jest.fn();
  return {
    fetch,
    config: () => ({ fetch }),
    wrap: path => `wrapped:${path}`,
    fs: {
      dirs: { CacheDir: '/cache' },
      exists: async () => true,
      mkdir: jest.fn(),
      mv: jest.fn(),
      unlink: jest.fn(),
    },
  };
});

const REQUEST = { url: 'https://server.test/file', headers: {}, idleTimeoutMs: 15000 };

/** The next transfer, which a test can `move` and `finish`. */
const nextTransfer = () => {
  const transfer = {};
  const task = new Promise((resolve, reject) => {
    transfer.finish = (status, more) => resolve({ info: () => ({ status }), ...more });
    transfer.cancel = jest.fn(() => reject(new Error('canceled')));
  });
  const watch = move => Object.assign(transfer, { move }) && task;
  BlobUtil.fetch.mockReturnValue(
    Object.assign(task, { cancel: transfer.cancel, progress: watch, uploadProgress: watch }),
  );
  return transfer;
};

test('a slow upload goes on while it moves, and is cancelled once it stalls', async () => {
  const transfer = nextTransfer();
  const onProgress = jest.fn();
  const file = { uri: 'file:///cache/a%20b.csv', name: 'the "new" list.csv', type: 'text/csv' };
  const upload = files.upload({ ...REQUEST, field: 'file', file, onProgress });

  expect(BlobUtil.fetch.mock.lastCall[3]).toMatchObject([
    { filename: 'the -new- list.csv', data: 'wrapped:/cache/a b.csv' },
  ]);
  jest.advanceTimersByTime(14000);
  transfer.move(1, 4);
  jest.advanceTimersByTime(14000);
  expect(onProgress).toHaveBeenLastCalledWith(0.25);
  expect(transfer.cancel).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1000);
  await expect(upload).rejects.toThrow('canceled');
});

test('a download keeps the accents in its name, and stays in its folder', async () => {
  nextTransfer().finish(200);
  const { file } = await files.download({ ...REQUEST, name: '../Reçu #4.pdf' });
  expect(file.uri).toBe('file:///cache/session/..-Re%C3%A7u%20-4.pdf');
});

test('a refused download is read as UTF-8', async () => {
  const text = '{"message":"Période trop longue"}';
  nextTransfer().finish(422, { readFile: async encoding => Buffer.from(text).toString(encoding) });
  expect(await files.download({ ...REQUEST, name: 'a.pdf' })).toEqual({ status: 422, text });
});

test('a picked photo moves to the folder that signing out removes', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/1.jpg', fileName: '1.jpg' }],
  });
  const [photo] = await pickPhotos(1);
  await files.clear();

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/tmp/1.jpg', photo.uri.replace('file://', ''));
  expect(photo.uri).toContain(`${BlobUtil.fs.unlink.mock.lastCall[0]}/`);
});

test('closing a picker is no failure', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickPhotos(1)).toEqual([]);
  expect(await files.pickSpreadsheet()).toBeNull();
});
