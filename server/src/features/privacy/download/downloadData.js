import { jsonReply } from '../../../documents/jsonReply.js';
import { loadFromFeatures } from '../../loadFromFeatures.js';

/** Everything that the features hold on a person, as one JSON file with a list for each kind of row. */
export const downloadData = async person => {
  const data = { exportedAt: new Date() };
  for (const { name, read } of await loadFromFeatures('personalData.js')) {
    data[name] = () => read(person.id);
  }
  return jsonReply('ambervial-data.json', data);
};
