import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { kindsOf, openChecks } from '../support/checks.js';
import { withServer } from '../support/withServer.js';

const server = withServer();

const COMMAND = fileURLToPath(new URL('../../src/drugReference.js', import.meta.url));

const TABLES = {
  classes: '\ufeffname;otherNames;mayCrossReactWith\r\ngliflozins;;\r\n',
  substances: 'name,otherNames,classes,kidneyCaution\nempagliflozin,,gliflozins,yes\nlithium,,,\n',
  interactions: 'a,b,severity,sources\nlithium,empagliflozin,avoid,Formulary 2028\n',
};

const run = (...words) =>
  promisify(execFile)(process.execPath, [COMMAND, ...words], {
    env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
  });

const load = async (context, tables) => {
  const folder = await mkdtemp(join(tmpdir(), 'reference-'));
  context.after(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries({ ...TABLES, ...tables })) {
    await writeFile(join(folder, `${name}.csv`), content);
  }
  return run('load', folder);
};

test('a running server follows a loaded reference, which a faulty one leaves alone, until it is reset', async context => {
  const { pharmacist, stock, check } = await openChecks();
  const products = [await stock('Empagliflozin'), await stock('Lithium'), await stock('Calpol')];
  await pharmacist.put(`/products/${products[2].id}/substances`, { substances: ['paracetamol'] });
  const outcome = async () => {
    const checks = await check(...products);
    return [...kindsOf(checks), ...checks.unchecked.map(({ name }) => name)];
  };
  assert.deepEqual(await outcome(), ['Empagliflozin 500 mg']);

  assert.match((await load(context)).stdout, /Formulary 2028. Substances: 2. Pairs: 1/);
  assert.deepEqual(await outcome(), ['interaction avoid', 'Calpol 500 mg']);

  const interactions = `${TABLES.interactions}\nlithium,ramipril,major,Formulary\n`;
  const { code, stderr } = await load(context, { interactions }).catch(error => error);
  assert.equal(code, 1);
  assert.deepEqual(stderr.trim().split('\n'), [
    'interactions.csv, line 4: "ramipril" is not in substances.csv',
    'interactions.csv, line 4: severity must be one of avoid, caution, note',
    'interactions.csv, line 4: each source needs a name and a year',
    'Nothing was loaded. Problems found: 3.',
  ]);
  assert.deepEqual(await outcome(), ['interaction avoid', 'Calpol 500 mg']);

  await run('reset');
  assert.deepEqual(await outcome(), ['Empagliflozin 500 mg']);
});
