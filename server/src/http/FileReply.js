import { pipeline } from 'node:stream/promises';

/** What a handler returns to answer with a file. `content` is a Buffer, or an async iterable to stream. */
export class FileReply {
  constructor({ name, content }) {
    Object.assign(this, { name, content });
  }

  async sendTo(response) {
    response.attachment(this.name);
    await (Buffer.isBuffer(this.content)
      ? response.send(this.content)
      : pipeline(this.content, response));
  }
}
