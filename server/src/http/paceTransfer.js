import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import { fairQueue } from '../fairQueue.js';

const BYTES_PER_MS = (LIMITS.transferMegabytesPerSecond * MEGABYTE) / 1000;

// A caller books one piece at a time, however many files they move.
const inTurn = fairQueue({ atOnce: Infinity });

let bookedUntil = 0;

/**
 * Waits for as long as so many bytes take at the server's pace, after those that others have booked. The event loop
 * carries every byte, so a few fast links would fill it, and each of a sale's statements would wait behind them.
 */
export const paceTransfer = (caller, bytes) =>
  inTurn(caller, () => {
    const now = performance.now();
    bookedUntil = Math.max(bookedUntil, now) + bytes / BYTES_PER_MS;
    return sleep(bookedUntil - now);
  });
