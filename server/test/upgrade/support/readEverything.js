import { Membership, Profile } from '../../../src/db/models/index.js';
import { startSession } from '../../../src/features/identity/signIn/sessions.js';
import { loadFromFeatures } from '../../../src/features/loadFromFeatures.js';
import { createClient } from '../../support/client.js';

const PERIOD = 'from=2027-01-01&to=2027-01-08';

const everyCaller = async () => {
  const people = (await Profile.findAll()).map(({ id }) => ({ profileId: id }));
  return Promise.all(
    [...people, ...(await Membership.findAll())].map(async ({ id, profileId }) =>
      createClient({ ...(await startSession(profileId)), membershipId: id }),
    ),
  );
};

/** Has every person and role read each list, and all that hangs on its rows. Gives the calls `answered` and `failed`. */
export const readEverything = async () => {
  const routes = (await loadFromFeatures('routes.js')).filter(
    ({ call, access }) => call.startsWith('GET ') && !access.isPublic,
  );
  const paths = routes.map(({ call }) => call.slice('GET '.length));
  const [answered, failed] = [new Set(), new Set()];

  const read = async (caller, path, id) => {
    const { status, body } = await caller.attempt.get(`${path.replace(/:\w+/, id)}?${PERIOD}`);
    if (status === 200) {
      answered.add(path);
    } else if (status >= 500) {
      failed.add(path);
    }
    return body.items ?? [];
  };
  const readAs = async caller => {
    for (const list of paths.filter(path => !path.includes(':'))) {
      const details = paths.filter(path => path.startsWith(`${list}/:`));
      for (const { id } of await read(caller, list)) {
        await Promise.all(details.map(path => read(caller, path, id)));
      }
    }
  };

  await Promise.all((await everyCaller()).map(readAs));
  return { answered, failed: [...failed] };
};
