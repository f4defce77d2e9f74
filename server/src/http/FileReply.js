import { pipeline } from 'node:stream/promises';
import { leaveUncompressed } from './compressReplies.js';

/**
 * What a handler returns to answer with a file. `content` is a Buffer, or an async iterable to stream.
 * `mayBeKept` lets a tablet cache a file that never changes and holds nothing personal.
 * `holdsPhotos` leaves it uncompressed, which would gain little and fill the threads that check PINs.
 */
export class FileReply {
  constructor({ name, content, mayBeKept, holdsPhotos }) {
    Object.assign(this, { name, content, mayBeKept, holdsPhotos });
  }

  async sendTo(response) {
    response.attachment(this.name);
    if (this.mayBeKept) {
      response.setHeader('Cache-Control', 'private, max-age=31536000, immutable');
    }
    if (this.holdsPhotos) {
      leaveUncompressed(response);
    }
    await (Buffer.isBuffer(this.content)
      ? response.send(this.content)
      : pipeline(this.content, response));
  }
}
