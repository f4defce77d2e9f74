import { randomUUID } from 'node:crypto';
import { addDays } from '@ambervial/domain/time';
import Big from 'big.js';
import { Claim, Patient, Sale } from '../../../server/src/db/models/index.js';
import { createInsurer } from '../../../server/src/features/balances/insurers/saveInsurer.js';
import { answerClaim } from '../../../server/src/features/finance/claims/answerClaim.js';
import { makeClaim } from '../../../server/src/features/finance/claims/makeClaim.js';
import { moveShare } from '../../../server/src/features/finance/insurerMoves/moveShare.js';
import { takeInsurerPayment } from '../../../server/src/features/finance/partyPayments/insurerPayments.js';
import { takeRepayment } from '../../../server/src/features/finance/patientDebts/repayments.js';
import { setCover } from '../../../server/src/features/patients/cover/cover.js';
import { patientRow } from '../../../server/src/features/patients/records/savePatient.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { postSaleDebts } from '../../../server/src/features/sales/debts/postDebts.js';
import { insureSale } from '../../../server/src/features/sales/insuredSales/insureSale.js';

const INSURERS = {
  casco: {
    name: 'Casco Mutual',
    providerNo: 'PH-20417',
    phone: '+1 207 555 0110',
    email: 'claims@casco-mutual.test',
    address: '2 Monument Square, Portland',
  },
  pine: { name: 'Pine State Health', phone: '+1 207 555 0112' },
};

const MEMBERS = [
  ['Theresa Whitcomb', '1957-06-21', 'casco', 'CM-448107'],
  ['Victor Yeboah', '1964-02-09', 'casco', 'CM-301562'],
  ['Yvonne Thibodeau', '1951-10-30', 'casco', 'CM-775940'],
  ['Tomasz Zielinski', '1979-08-16', 'pine', 'PS 90 2214'],
];

/** Turns a past sale whose insurance payment is only a reference into one that a member's insurer owes. */
const chargeToInsurer = async (staff, sale, { patientId, insurerId }) => {
  const { items, payments: paid } = sale.get({ plain: true });
  const named = paid.with(0, { ...paid[0], insurerId, paymentRef: null });
  const { lines, payments } = await insureSale(staff, items, named, { patientId });

  await sale.update({ patientId, paymentRef: payments[0].paymentRef });
  await sale.payments[0].update(payments[0]);
  for (const { position, insured } of lines) {
    await sale.items[position].update({ insured });
  }
  await postSaleDebts(staff, sale, payments);
};

const answerOf = ({ saleId, amount }, index) => ({
  saleId,
  outcome: 'paid',
  ...{
    1: {
      outcome: 'short',
      paid: Big(amount).times(0.75).toFixed(2),
      rest: 'write_off',
      reason: 'Above the tariff',
    },
    3: { outcome: 'rejected', rest: 'rebill', reason: 'Not on the formulary' },
  }[index],
});

/** The insurer first rejects a claim's `line`, and its patient pays. A later yes leaves them in credit. */
const billPatientFirst = async (staff, claimId, { saleId, patientId, amount }) => {
  const answers = [{ saleId, outcome: 'rejected', rest: 'rebill', reason: 'No member number' }];
  await answerClaim(staff, claimId, { id: randomUUID(), answers });
  await takeRepayment(staff, { id: randomUUID(), patientId, amount, method: 'card' });
};

/** Two insurers: a claim that is paid, two that wait, sales still to claim, one that was moved, and a cover of each kind. */
export default async ({ harbour, staff: { finance }, recordNamed }) => {
  const [branch] = harbour.branches;
  const dateOf = daysAgo => addDays(todayAt(branch), -daysAgo);
  const ids = { casco: randomUUID(), pine: randomUUID() };
  const cover = (patient, insurer, memberNo, terms) =>
    setCover(finance, patient.id, {
      insurerId: ids[insurer],
      memberNo,
      endsOn: dateOf(-300),
      ...terms,
    });

  for (const [insurer, details] of Object.entries(INSURERS)) {
    await createInsurer(finance, { id: ids[insurer], ...details });
  }
  await cover(recordNamed('Samuel O’Connor'), 'casco', 'CM-120388', { percent: '80' });
  await cover(recordNamed('Nguyễn Thị Lan'), 'pine', 'PS 71 0653', { copay: '5' });
  await cover(recordNamed('Omar Siddiqui'), 'pine', 'PS 33 8120', {
    percent: '70',
    endsOn: dateOf(10),
  });

  const members = [];
  for (const [fullName, dob, insurer, memberNo] of MEMBERS) {
    const patient = await Patient.create(
      patientRow(harbour.tenant, { fullName, dob, allergies: [] }),
    );
    await cover(patient, insurer, memberNo, { percent: '80' });
    members.push({ patientId: patient.id, insurerId: ids[insurer] });
  }
  const sales = await Sale.scope('itemised').findAll({
    where: {
      branchId: branch.id,
      method: 'insurance',
      patientId: null,
      orderId: null,
      refunded: null,
    },
  });
  const memberOf = index => members[index % members.length];
  const mischarged = sales.findLast((sale, index) => memberOf(index).insurerId === ids.pine);
  for (const [index, sale] of sales.entries()) {
    const slip = sale === mischarged && { insurerId: ids.casco };
    await chargeToInsurer(finance, sale, { ...memberOf(index), ...slip });
  }
  await moveShare(finance, mischarged.id, {
    id: randomUUID(),
    fromInsurerId: ids.casco,
    insurerId: ids.pine,
  });

  const claimUpTo = async (insurer, daysAgo) => {
    const claim = await makeClaim(finance, {
      id: randomUUID(),
      insurerId: ids[insurer],
      to: dateOf(daysAgo),
    });
    await Claim.update({ date: dateOf(daysAgo - 1) }, { where: { id: claim.id } });
    return claim;
  };
  const { id, lines } = await claimUpTo('casco', 31);
  const answers = lines.map(answerOf);
  const debtor = lines[answers.findIndex(({ rest }) => rest === 'rebill')];
  const accepted = lines.filter((line, index) => answers[index].outcome === 'paid');
  await billPatientFirst(
    finance,
    id,
    accepted.find(line => line.patientId !== debtor.patientId),
  );
  const { paid } = await answerClaim(finance, id, {
    id: randomUUID(),
    answers,
  });
  await takeInsurerPayment(finance, {
    id: randomUUID(),
    insurerId: ids.casco,
    branchId: branch.id,
    amount: paid,
    method: 'bank',
    date: dateOf(4),
    reference: 'EFT 55102',
  });
  await claimUpTo('pine', 31);
  await claimUpTo('casco', 8);
};
