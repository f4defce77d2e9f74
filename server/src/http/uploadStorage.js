import { createHash, randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';
import { Unavailable } from '@ambervial/domain/errors';
import { paceTransfer } from './paceTransfer.js';

// The file is closed once its sender has left.
const refuseAsUnavailable = () => {
  throw new Unavailable();
};

// Without a name, no other program can open it, and not even a killed server leaves it behind.
const openNamelessFile = async () => {
  const path = join(tmpdir(), `ambervial-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
};

const store = async (request, { stream }) => {
  const file = await openNamelessFile();
  finished(request.res, () => file.close());
  const hash = createHash('sha256');
  let size = 0;
  const append = async chunk => {
    hash.update(chunk);
    size += chunk.length;
    await Promise.all([file.appendFile(chunk), paceTransfer(request.person.id, chunk.length)]);
  };
  // A `for await` would copy the waiting chunks into one.
  await pipeline(stream, new Writable({ write: callbackify(append) }));
  const read = async (into = Buffer.alloc(size)) => {
    await file.read(into, 0, size, 0).catch(refuseAsUnavailable);
    return into.subarray(0, size);
  };
  return { size, sha256: hash.digest('hex'), read };
};

/**
 * Has multer keep an upload on disk until its reply is sent, so that it takes no memory while it arrives or waits
 * its turn. A route's `file` is then `{originalname, size, sha256, read(into)}`, where `into` may be a buffer to reuse.
 */
export const uploadStorage = {
  _handleFile: callbackify(store),
  _removeFile: (request, file, done) => done(null),
};
