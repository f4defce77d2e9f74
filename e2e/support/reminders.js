import { inZone } from '@ambervial/domain/time';
import { expect } from '@playwright/test';
import { getSurroundings } from './actions.js';

export const expectRemindersAt = (page, { profile }, times) =>
  expect
    .poll(async () => {
      const { reminders = [] } = await getSurroundings(page);
      const forDoses = reminders.filter(reminder => reminder.actions);
      return [...new Set(forDoses.map(({ at }) => inZone(at, profile.timeZone).toFormat('HH:mm')))];
    })
    .toEqual(times);
