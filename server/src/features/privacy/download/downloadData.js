import { FileReply } from '../../../http/FileReply.js';
import { loadFromFeatures } from '../../loadFromFeatures.js';

async function* asJson(profileId) {
  yield `{"exportedAt": ${JSON.stringify(new Date())}`;
  for (const { name, read } of await loadFromFeatures('personalData.js')) {
    yield `,\n"${name}": ${JSON.stringify(await read(profileId), null, 1)}`;
  }
  yield '}\n';
}

/** Everything that the features hold on a person, as one JSON file with a list for each kind of row. */
export const downloadData = person =>
  new FileReply({ name: 'ambervial-data.json', content: asJson(person.id) });
