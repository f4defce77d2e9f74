import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ProgramMonth } from '../../src/db/models/index.js';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { createSharer } from '../support/followUps.js';
import { addPressure } from '../support/health.js';
import { createPharmacy } from '../support/people.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

test('the figures hide small counts and small differences, and a past month stays as it ended', async () => {
  const pharmacy = await createPharmacy();
  const months = async () => (await pharmacy.admin.get('/program-figures?program=bp')).items;
  const month = `${todayAt(pharmacy.branch).slice(0, 7)}-01`;
  const people = await Promise.all(
    [0, 0, 0, 0, 0, 20].map(async days => {
      const person = await createSharer(pharmacy);
      await addPressure(person, 120, 70, days);
      return person;
    }),
  );
  const counts = { enrolled: 5, sharing: 5, atTarget: 5, overdue: null };
  assert.deepEqual(await months(), [{ month, ...counts }]);

  await runJob('save-program-figures');
  await runJob('save-program-figures');
  assert.deepEqual(await months(), [{ month, ...counts }]);

  await ProgramMonth.update({ month: '2026-01-01' }, { where: { branchId: pharmacy.branch.id } });
  await people[0].patch(`/enrollments/${people[0].enrollment.id}`, { sharedWithPharmacy: false });
  assert.deepEqual(await months(), [
    { month, ...counts, atTarget: null },
    { month: '2026-01-01', ...counts },
  ]);
});
