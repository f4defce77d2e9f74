// A tour changes the server's answers on their way, so the demo data stays as other tests expect it.

/** Each name keeps its beginning, so that a stop finds it either way. */
const LONGER = {
  'Harbour Pharmacy': ' and Community Health Centre',
  'Market Street': ' North Promenade',
  'Hélène Moreau': '-Vandenberghe de la Rochefoucauld',
  'Amara Okafor': '-Abernathy Nwachukwu',
  'Joseph Mwangi': ' wa Kariuki-Featherstone',
  Amlodipine: ' besilate and valsartan, film-coated',
  Pantoprazole: ' sodium sesquihydrate, gastro-resistant',
};
const NAME = new RegExp(Object.keys(LONGER).join('|'), 'g');
const AMOUNT = /(?<!Rate|Percent|Limit)":"(-?)(\d+\.\d{2,})"/g;

const stretched = json =>
  json
    .replace(NAME, name => name + LONGER[name])
    .replace(AMOUNT, (_, sign, amount) => `":"${sign}${(amount * 10000).toFixed(2)}"`);

const TROUBLES = {
  loading: () => {},
  failed: route => route.fulfill({ status: 500, json: {} }),
  offline: route => route.abort(),
};

/** Gives the profile a `language`. `stretch` makes names long and amounts large, and a `trouble` meets every read but /me. */
export const changeAnswers = (page, { language, stretch, trouble }) =>
  page.route('**/api/**', async (route, request) => {
    const isMe = request.url().endsWith('/api/me');
    if (request.method() !== 'GET' || !(isMe || stretch || trouble)) {
      return route.fallback();
    }
    if (trouble && !isMe) {
      return TROUBLES[trouble](route);
    }
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) {
      return route.fulfill({ response });
    }
    const json = (await response.text()).replace(/"language":"\w+"/, `"language":"${language}"`);
    return route.fulfill({ response, body: stretch ? stretched(json) : json });
  });
