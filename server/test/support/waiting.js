import { setTimeout as sleep } from 'node:timers/promises';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';
import { testServer } from './testServer.js';

/** Gives the first truthy result of `look`. */
export const eventually = async (look, timeoutMs = 60000) => {
  for (
    const deadline = performance.now() + timeoutMs;
    performance.now() < deadline;
    await sleep(20)
  ) {
    const result = await look();
    if (result) {
      return result;
    }
  }
  throw new Error(`Gave up waiting for ${look}`);
};

export const mailTo = email =>
  eventually(() => testServer.mailbox.messages.find(mail => mail.to === email));

export const codeMailedTo = async email => (await mailTo(email)).text.match(/\d{6}/)[0];

export const longCodeMailedTo = async email =>
  (await mailTo(email)).text.match(/[A-Z]{4}(-[A-Z]{4}){3}/)[0];

/** Runs a job now, without waiting for its schedule. */
export const runJob = async (name, data = {}) =>
  (await loadFromFeatures('jobs.js')).find(job => job.name === name).run(data);
