import { FileReply } from '../http/FileReply.js';

const CHUNK_LENGTH = 64 * 1024;

/** Base64 that is too long to hold at once. `parts` is an async iterable of its pieces, with no line breaks to escape. */
export class LongBase64 {
  constructor(parts) {
    this.parts = parts;
  }
}

const isList = value => Array.isArray(value) || Boolean(value?.[Symbol.asyncIterator]);

const hasFieldToRead = value =>
  Object.values(value ?? {}).some(field => typeof field === 'function');

async function* base64Json({ parts }) {
  yield '"';
  yield* parts;
  yield '"';
}

async function* listJson(items, newLine) {
  let before = '[';
  for await (const item of items) {
    yield `${before}${newLine} `;
    yield* toJson(item, `${newLine} `);
    before = ',';
  }
  yield before === '[' ? '[]' : `${newLine}]`;
}

async function* objectJson(fields, newLine) {
  let before = '{';
  for (const [name, field] of Object.entries(fields)) {
    yield `${before}${newLine} ${JSON.stringify(name)}: `;
    yield* toJson(typeof field === 'function' ? await field() : field, `${newLine} `);
    before = ',';
  }
  yield `${newLine}}`;
}

const toJson = (value, newLine) => {
  if (value instanceof LongBase64) {
    return base64Json(value);
  }
  if (isList(value)) {
    return listJson(value, newLine);
  }
  return hasFieldToRead(value)
    ? objectJson(value, newLine)
    : [JSON.stringify(value ?? null, null, 1).replaceAll('\n', newLine)];
};

async function* inChunks(pieces) {
  let chunk = '';
  for await (const piece of pieces) {
    chunk += piece;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}\n`;
}

/**
 * Streams an object as a JSON file, no faster than the caller reads it. A field that is a function is called when
 * its turn comes, and may give a list as an async iterable, or a `LongBase64`.
 */
export const jsonReply = (name, value) =>
  new FileReply({ name, content: inChunks(toJson(value, '\n')), holdsPhotos: true });
