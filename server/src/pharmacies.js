import { id } from '@ambervial/domain/schemas/fields';
import { listOpenTenants, setListed } from './features/pharmacy/directory/listing.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run pharmacies -w server -- list | approve <id> | unlist <id>';

const changeListing = isListed => async tenantId => {
  const tenant = id.safeParse(tenantId).success && (await setListed(tenantId, isListed));
  if (!tenant) {
    throw new Error('No open pharmacy has that id. The list command shows the ids.');
  }
  console.log(`${JSON.stringify(tenant.name)} is ${isListed ? 'listed' : 'no longer listed'}.`);
};

const list = async () => {
  const tenants = await listOpenTenants();
  return tenants.length > 0 ? console.table(tenants) : console.log('There are no pharmacies yet.');
};

const COMMANDS = new Map([
  ['list', list],
  ['approve', changeListing(true)],
  ['unlist', changeListing(false)],
]);

await runCommand(COMMANDS, USAGE);
