// Import this first: React keeps the timers that it finds, and a module may warn as it loads.
jest.useRealTimers();
// Answers come from a real server, in their own time.
global.IS_REACT_ACT_ENVIRONMENT = false;

// The stack navigator says this once, as it loads.
const NOT_OURS = /^InteractionManager has been deprecated/;

const warnings = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...words) => warnings.push(words.join(' ')));
}

afterEach(() => expect(warnings.splice(0).filter(words => !NOT_OURS.test(words))).toEqual([]));

// The query cache's timers would keep Jest waiting for a minute.
const timers = [];
const startTimer = global.setTimeout;
global.setTimeout = (...timer) => timers[timers.push(startTimer(...timer)) - 1];
afterAll(() => timers.forEach(clearTimeout));
