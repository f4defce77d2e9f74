import { MINUTE_MS } from '@ambervial/domain/time';

/** Sets the tablet's clock past its idle time. No timer is hurried, so a call under way goes on waiting. */
export const leaveIdle = async page =>
  page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 20 * MINUTE_MS);
