import { randomUUID } from 'node:crypto';
import { Conflict, Refusal } from '@ambervial/domain/errors';
import { cellExcerpt } from '@ambervial/domain/sheets/cellText';
import { wordProblem } from '@ambervial/domain/sheets/problemOf';
import { createOnce } from '../../../db/createOnce.js';
import { PatientImport } from '../../../db/models/index.js';
import { readInChildProcess } from '../../../documents/sheets/readInChildProcess.js';
import { audit } from '../../identity/audit/audit.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { publishPatients } from '../records/recordChange.js';
import { planImport } from './planImport.js';
import { addRecords, completeRecords, lockImports } from './queries.js';

const ROWS_PER_WRITE = 1000;
const MOST_REFUSALS = 200;
const MOST_EXAMPLES = 5;

const readFile = ({ tenant, branches }, choices, upload) =>
  readInChildProcess(import.meta.resolve('./readerTasks.js'), 'patients', {
    upload,
    choices,
    tenant,
    today: todayAt(branches[0]),
  });

const wordRefusals = (refusals, t) =>
  refusals
    .slice(0, MOST_REFUSALS)
    .map(({ line, problem }) => ({ line, ...wordProblem(problem, t, 'patients.column') }));

export const previewImport = async ({ staff, t }, choices, upload) => {
  const file = await readFile(staff, choices, upload);
  const { counts, newcomers, completions, refusals } = await planImport(staff, file);
  return {
    ...file,
    ...counts,
    problem: file.problem && wordProblem(file.problem, t),
    refusals: wordRefusals(refusals, t),
    examples: [...newcomers, ...completions]
      .slice(0, MOST_EXAMPLES)
      .map(({ line, details }) => ({ line, ...details })),
  };
};

const refuseUnsettled = ({ problem, questions }) => {
  if (problem) {
    throw new Refusal(problem.code, problem.values, { field: 'columns' });
  }
  const open = questions.find(question => !question.answer);
  if (open) {
    throw new Refusal(`patients.file.ask.${open.name}`, open, { field: `answers.${open.name}` });
  }
};

const save = async (staff, details, { counts, newcomers, completions }) => {
  const run = await PatientImport.create({ ...details, ...counts, tenantId: staff.tenantId });
  while (newcomers.length > 0) {
    await addRecords(run, newcomers.splice(0, ROWS_PER_WRITE));
  }
  while (completions.length > 0) {
    const some = completions.splice(0, ROWS_PER_WRITE);
    if ((await completeRecords(run, some)).length < some.length) {
      throw new Conflict('patients.file.changedMeanwhile');
    }
  }
  await audit(staff, 'patientImport.done', { id: run.id, branchId: staff.branchId }, counts);
  await publishPatients(staff);
  return run;
};

/** Saves what is new in a file, all or none. */
export const importPatients = async ({ staff, t }, { id: givenId, ...choices }, upload) => {
  const file = await readFile(staff, choices, upload);
  refuseUnsettled(file);
  const id = givenId ?? randomUUID();
  const describe = (run, { refusals }) =>
    run && { ...run.get(), refusals: wordRefusals(refusals, t) };

  return createOnce({
    id,
    sameAs: [staff.tenantId, choices, upload.sha256],
    find: async () => describe(await PatientImport.findByPk(id), await planImport(staff, file)),
    create: async () => {
      await lockImports(staff.tenantId);
      const plan = await planImport(staff, file);
      return describe(
        await save(staff, { id, fileName: cellExcerpt(upload.originalname) }, plan),
        plan,
      );
    },
  });
};
