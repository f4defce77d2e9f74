import { counterFindings } from '@ambervial/domain/followUp/counterFindings';
import { programFindings } from '@ambervial/domain/followUp/programFindings';
import { openReasons, underConsent } from '@ambervial/domain/followUp/reasons';
import { supplyFindings } from '@ambervial/domain/followUp/supplyFindings';
import { bpWindowStart } from '@ambervial/domain/programs/bpResult';
import { Op } from 'sequelize';
import { inTransaction } from '../../../db/connection.js';
import {
  Branch,
  CounterReading,
  FollowUpCheck,
  FollowUpOutcome,
  FollowUpReason,
  ProgramStanding,
} from '../../../db/models/index.js';
import { lockChecksOf, querySharedPrograms } from './queries.js';
import { calendarOf, readSupplied } from './readSupplied.js';

// The server answers other calls between batches.
const CHECKS_AT_ONCE = 100;

const dueNow = () => ({ dueAt: { [Op.lte]: Date.now() } });

const isAmong = ({ reasons }, { key, branchId }) =>
  reasons.some(reason => reason.key === key && reason.branchId === branchId);

/** A person's readings include copies of those taken `atCounter`, which have given their reason already. */
const judgeProgram = (enrollment, atCounter, now) => {
  const { id, patientId, branchId, consentId } = enrollment;
  const { reasons, changesAt, atTarget, overdue } = programFindings(enrollment, now);
  return {
    changesAt,
    reasons: reasons
      .filter(reason => !isAmong(atCounter, reason))
      .map(reason => underConsent(reason, consentId)),
    standing: { patientId, enrollmentId: id, branchId, atTarget, overdue },
  };
};

const judgePatients = async (tenantId, patientIds) => {
  const now = Date.now();
  const branches = await Branch.findAll({
    attributes: ['timeZone'],
    where: { tenantId },
    raw: true,
  });
  const calendar = calendarOf(branches, now);
  const prescriptions = await readSupplied(patientIds, calendar);
  const enrollments = await querySharedPrograms(patientIds, now);
  const pressures = await CounterReading.findAll({
    where: { patientId: patientIds, type: 'bp', takenAt: { [Op.gte]: bpWindowStart(now) } },
    order: [
      ['takenAt', 'DESC'],
      ['id', 'DESC'],
    ],
    raw: true,
  });
  const outcomes = await FollowUpOutcome.findAll({
    where: { patientId: patientIds, hiddenUntil: { [Op.gt]: new Date(now) } },
    raw: true,
  });

  return patientIds.map(patientId => {
    const own = rows => rows.filter(row => row.patientId === patientId);
    const atCounter = counterFindings(own(pressures));
    const programs = own(enrollments).map(enrollment => judgeProgram(enrollment, atCounter, now));
    const findings = [atCounter, ...programs, supplyFindings(own(prescriptions), calendar)];
    const { reasons, dueAt } = openReasons(findings, own(outcomes), now);
    return {
      reasons: reasons.map(reason => ({ ...reason, tenantId, patientId })),
      standings: programs.map(({ standing }) => standing),
      checks: dueAt ? [{ tenantId, patientId, dueAt }] : [],
    };
  });
};

const runBatch = async tenantId => {
  await lockChecksOf(tenantId);
  const due = await FollowUpCheck.findAll({
    where: { tenantId, ...dueNow() },
    limit: CHECKS_AT_ONCE,
    raw: true,
  });
  const patientIds = [...new Set(due.map(check => check.patientId))];
  const tables = { checks: FollowUpCheck, reasons: FollowUpReason, standings: ProgramStanding };

  // The checks go before anything is read, so a write that is not seen keeps its own.
  for (const model of Object.values(tables)) {
    await model.destroy({ where: { patientId: patientIds } });
  }
  const results = await judgePatients(tenantId, patientIds);
  for (const [name, model] of Object.entries(tables)) {
    await model.bulkCreate(
      results.flatMap(result => result[name]),
      { returning: false },
    );
  }
  return due.length;
};

/** Brings a pharmacy's reasons and standings up to date. Whatever reads them calls this first. */
export const runDueChecks = async ({ tenantId }) => {
  let hasMore = await FollowUpCheck.findOne({
    attributes: ['id'],
    where: { tenantId, ...dueNow() },
    order: ['dueAt'],
  });
  while (hasMore) {
    hasMore = (await inTransaction(() => runBatch(tenantId))) === CHECKS_AT_ONCE;
  }
};

export const runEveryDueCheck = async () => {
  const pharmacies = await FollowUpCheck.findAll({
    attributes: ['tenantId'],
    where: dueNow(),
    group: 'tenantId',
  });
  for (const pharmacy of pharmacies) {
    await runDueChecks(pharmacy);
  }
};
