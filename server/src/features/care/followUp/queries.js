import { bpWindowStart } from '@ambervial/domain/programs/bpResult';
import { PROGRAMS } from '@ambervial/domain/programs/programs';
import { queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

/** Makes the checks of one pharmacy take turns, until the transaction ends. */
export const lockChecksOf = tenantId =>
  queryRows(
    sql`SELECT pg_advisory_xact_lock(hashtext('ambervial.followUp'), hashtext(${tenantId}))`,
  );

/** Patients' prescriptions, the last written first. Each item has its state, and the `supplies` that were handed over. */
export const queryPrescriptions = (patientIds, today) =>
  queryRows(sql`
    SELECT f.patient_id, f.issued_on, f.valid_until, ARRAY(
      SELECT json_build_object(
        'id', i.id, 'productId', i.product_id, 'units', i.units, 'repeats', i.repeats, 'daysSupply', i.days_supply,
        'regimen', i.regimen, 'isCourse', i.is_course, 'cancelled', i.cancelled,
        'status', s.status, 'waitingUnits', s.waiting_units, 'lastSuppliedAt', s.last_supplied_at,
        'product', (
          SELECT json_build_object('name', name, 'genericName', generic_name, 'strength', strength)
          FROM products WHERE id = i.product_id),
        'supplies', ARRAY(
          SELECT json_build_object('at', at, 'units', units, 'branchId', branch_id) FROM order_supplies()
          WHERE prescription_item_id = i.id AND sale_id IS NOT NULL ORDER BY at))
      FROM prescription_item_states(${today}) s JOIN prescription_items i ON i.id = s.id
      WHERE s.prescription_id = f.id ORDER BY i.position) AS items
    FROM filed_prescriptions f WHERE f.patient_id = ANY(${patientIds}::uuid[])
    ORDER BY f.issued_on DESC, f.created_at DESC, f.id`);

const seriesToRead = now => {
  const starts = { bp: bpWindowStart(now).toISOString(), egfr: '-infinity' };
  const series = Object.entries(PROGRAMS).flatMap(([program, { types }]) =>
    types.map(type => ({ program, type, since: starts[type] })),
  );
  return rowsAsTable('series', series, { program: 'text', type: 'text', since: 'timestamptz' });
};

/** The enrolments whose readings patients share, with those that a result needs and at least the latest of each type. */
export const querySharedPrograms = (patientIds, now) =>
  queryRows(sql`
    SELECT e.id, e.program, e.targets, e.started_at, c.id AS consent_id, c.patient_id, c.branch_id, p.time_zone,
      ARRAY(
        SELECT json_build_object(
          'id', m.id, 'type', m.type, 'value1', m.value1, 'value2', m.value2, 'unit', m.unit, 'takenAt', m.taken_at)
        FROM ${seriesToRead(now)}, LATERAL (
          SELECT * FROM measurements WHERE profile_id = p.id AND type = series.type AND taken_at >= least(
            series.since, (SELECT max(taken_at) FROM measurements WHERE profile_id = p.id AND type = series.type))
          OFFSET 0) m
        WHERE series.program = e.program ORDER BY m.taken_at DESC, m.id DESC) AS readings,
      ARRAY(
        SELECT json_build_object('date', date, 'sum1', sum1) FROM measurement_days
        WHERE e.program = 'workout' AND profile_id = p.id AND type = 'active_minutes'
          AND date >= ${bpWindowStart(now)}::timestamptz - interval '2 days') AS days
    FROM consents c JOIN enrollments e ON e.id = c.enrollment_id JOIN profiles p ON p.id = c.profile_id
    WHERE c.patient_id = ANY(${patientIds}::uuid[]) AND c.subject = 'readings'`);

/** A reason that belongs to no branch is open at all of them. */
const isOpenAt = branchIds => sql`(branch_id IS NULL OR branch_id = ANY(${branchIds}::uuid[]))`;

/** How many patients have an open reason at each branch, after one row without a branch that counts each patient once. */
export const countPatientsWithReasons = (tenantId, branchIds) =>
  queryRows(sql`
    SELECT branch.id AS branch_id, count(DISTINCT patient_id)::int
    FROM follow_up_reasons JOIN unnest(${branchIds}::uuid[]) branch (id) ON ${isOpenAt(sql`ARRAY[branch.id]`)}
    WHERE tenant_id = ${tenantId} GROUP BY ROLLUP (branch.id) ORDER BY branch.id NULLS FIRST`);

/** The patients with an open reason at the branches, each in the place of their most pressing one. */
export const pageOfFollowUps = (tenantId, branchIds, page) => {
  const reasons = sql`(SELECT * FROM follow_up_reasons WHERE ${isOpenAt(branchIds)})`;
  const ofPatient = columns => sql`
    SELECT ${columns} FROM ${reasons} own WHERE own.patient_id = first.patient_id ORDER BY rank, place, key`;

  return queryPage(
    sql`
      SELECT first.rank, first.place, first.patient_id, p.full_name, p.phone,
        ARRAY(${ofPatient(sql`facts || jsonb_build_object('key', key, 'reason', reason, 'consentId', consent_id)`)}) AS details
      FROM ${reasons} first, LATERAL (SELECT full_name, phone FROM patients WHERE id = first.patient_id LIMIT 1) p
      WHERE first.tenant_id = ${tenantId} AND (${ofPatient(sql`key = first.key`)} LIMIT 1)`,
    { by: ['rank', 'place', 'patient_id'], hidden: ['rank', 'place'] },
    page,
  );
};
