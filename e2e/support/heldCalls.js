/** Runs in the browser before the app does. While `calls.isHolding`, a call waits for `calls.release()`. */
export const holdCallsOnDemand = () => {
  const { fetch } = window;
  const waiting = [];
  const calls = { isHolding: false, sent: [], unanswered: 0 };
  calls.release = () => {
    calls.isHolding = false;
    waiting.splice(0).forEach(go => go());
  };
  window.calls = calls;
  window.fetch = async (url, options) => {
    calls.sent.push(url);
    if (calls.isHolding) {
      await new Promise(go => waiting.push(go));
    }
    calls.unanswered++;
    try {
      const response = await fetch(url, options);
      await response.clone().blob();
      return response;
    } finally {
      calls.unanswered--;
    }
  };
};

/** Waits until the app has drawn every answer that it may have, and gives all calls so far. */
export const callsOnceIdle = page =>
  page.evaluate(async () => {
    const IDLE_FRAMES = 3;
    const { calls } = window;
    for (let idle = 0; idle < IDLE_FRAMES;) {
      const count = calls.sent.length;
      const wasAnswered = calls.unanswered === 0;
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => window.requestIdleCallback(resolve));
      idle = wasAnswered && count === calls.sent.length ? idle + 1 : 0;
    }
    return calls.sent;
  });

export const holdCalls = page => page.evaluate(() => (window.calls.isHolding = true));

export const releaseCalls = page => page.evaluate(() => window.calls.release());
