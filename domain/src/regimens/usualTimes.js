/** The times that a form offers in one tap. */
export const USUAL_TIMES = {
  morning: ['08:00'],
  bedtime: ['21:00'],
  twice: ['08:00', '20:00'],
  thrice: ['08:00', '14:00', '20:00'],
  fourTimes: ['08:00', '12:00', '16:00', '20:00'],
};

const FURTHER_TIMES = ['08:00', '20:00', '13:00', '22:00', '18:00'];
const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

export const furtherTime = times =>
  [...FURTHER_TIMES, ...HOURS.slice(6), ...HOURS].find(time => !times.includes(time));

const PART_STARTS = { morning: '04:00', midday: '11:00', evening: '16:00', night: '21:00' };

export const PARTS_OF_DAY = Object.keys(PART_STARTS);

export const partOfDay = time =>
  PARTS_OF_DAY.findLast(part => PART_STARTS[part] <= time) ?? 'night';
