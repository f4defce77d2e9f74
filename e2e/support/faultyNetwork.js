/**
 * Spoils the next write to `url` with `spoil(route)`, and then leaves every call unanswered.
 * Gives the function that mends the network.
 */
const spoilNextWrite = spoil => async (page, url) => {
  let isDown = false;
  const handle = async route => {
    const request = route.request();
    if (isDown) {
      return route.abort();
    }
    isDown = request.method() !== 'GET' && url.test(request.url());
    return isDown ? spoil(route) : route.fallback();
  };
  await page.route('**/api/**', handle);
  return () => page.unroute('**/api/**', handle);
};

/** The server saves the write, and the tablet never hears of it. */
export const loseReply = spoilNextWrite(route => route.fetch().then(() => route.abort()));

/** A gateway fails before the write reaches the server. */
export const loseRequest = spoilNextWrite(route => route.fulfill({ status: 502, json: {} }));

/** Keeps live updates from the tablet, so that what it shows goes stale. It restarts the app. */
export const muteLiveUpdates = async page => {
  await page.routeWebSocket(/\/ws$/, () => {});
  await page.reload();
};

/** Leaves calls unanswered, until the function that it gives is called. */
export const holdAnswers = async (page, url = '**/api/**') => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.fallback()));
  return release;
};
