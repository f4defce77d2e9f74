import { maxHeaderSize, STATUS_CODES } from 'node:http';
import { DEFAULT_LANGUAGE } from '@ambervial/domain/languages';
import { translatorFor } from '../translate.js';

const REFUSALS = {
  HPE_HEADER_OVERFLOW: { status: 431, code: 'errors.headersTooLarge' },
  ERR_HTTP_REQUEST_TIMEOUT: { status: 408 },
};

/** Answers a request that Node could not read, which never reaches Express and has no known language. */
export const handleClientError = (error, socket) => {
  if (socket.writable) {
    const { status = 400, code = 'errors.unreadable' } = REFUSALS[error.code] ?? {};
    const message = translatorFor(DEFAULT_LANGUAGE)(code, { kilobytes: maxHeaderSize / 1024 });
    const body = JSON.stringify({ code, message });
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Content-Type: application/json; charset=utf-8',
        `Content-Length: ${Buffer.byteLength(body)}`,
        'Connection: close',
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroySoon();
};
