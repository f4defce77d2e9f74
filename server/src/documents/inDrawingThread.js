import { MINUTE_MS } from '@ambervial/domain/time';
import { Piscina } from 'piscina';
import { currentCaller } from '../currentCaller.js';
import { fairQueue } from '../fairQueue.js';

// With no limit, V8 lets a heap grow to four times what it holds before it collects the garbage.
const HEAP_MEGABYTES = 512;

const drawingThread = ({ idleTimeout, limits }) => {
  const inTurn = fairQueue({ atOnce: 1, waitMs: MINUTE_MS });
  const thread = new Piscina({
    filename: import.meta.resolve('./drawingThread.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES, ...limits },
  });
  return drawing => {
    const { key, signal } = currentCaller();
    return inTurn(key, () => thread.run(drawing), signal);
  };
};

// Starting a thread is slow, so the counter's stays. V8's usual room for new objects would stay too, and takes 40 MB more.
const forCounter = drawingThread({
  idleTimeout: Infinity,
  limits: { maxYoungGenerationSizeMb: 4 },
});
// This one gives its memory back when it has nothing to do.
const forLongWork = drawingThread({ idleTimeout: 30000 });

/** Runs `drawingThread.js` off the event loop, for each caller in turn. What `isShort` waits for nothing that is long. */
export const inDrawingThread = ({ isShort, ...drawing }) =>
  (isShort ? forCounter : forLongWork)(drawing);
