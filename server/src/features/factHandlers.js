import { afterCommit } from '../db/connection.js';
import {
  AlertOverride,
  Consent,
  CounterReading,
  FollowUpOutcome,
  Order,
  Prescription,
  RecallCall,
  Sale,
  Thread,
} from '../db/models/index.js';
import { handleFacts } from '../facts.js';
import { tellBackInStock } from './care/backInStock/tellBackInStock.js';
import { recordTopUps } from './care/homeTopUps/recordTopUps.js';
import { settleTopUps } from './care/homeTopUps/settleTopUps.js';
import {
  cancelOrdersOfWrongLink,
  hideDispensings,
  showDispensings,
} from './care/linkedRecords/followLink.js';
import { endThreads, eraseThreads, resumeThreads } from './care/messaging/followRecord.js';
import { tellOwingsInStock, withdrawOwingNotices } from './care/owedStock/owingNotices.js';
import { applyRecallsToLot } from './care/recalls/applyRecallsToLot.js';
import { hideRecalls, showRecalls } from './care/recalls/followLink.js';
import { lockCatalogue } from './catalogue/products/queries.js';
import { moveMedicines } from './health/medicines/saveMedicine.js';
import { recountDays } from './health/readings/dayTotals.js';
import { closePatientOrders } from './orders/cancelling/closePatientOrders.js';
import { cancelWithdrawn } from './orders/dispensing/cancelWithdrawn.js';
import { reworkOrders } from './orders/packing/reworkOrders.js';
import { forgetSettledDebtor, keepDebtor, moveDebt } from './patients/accounts/followRecord.js';
import { endConsents } from './patients/consents/consents.js';
import {
  endSharingElsewhere,
  endSharingOfRecord,
  shareProgram,
} from './patients/consents/shareProgram.js';
import {
  hideCounterReadings,
  showCounterReadings,
} from './patients/counterReadings/accountCopies.js';
import { eraseCounterReadings } from './patients/counterReadings/saveCounterReading.js';
import { mergeCovers } from './patients/cover/cover.js';
import { mergeImported } from './patients/imports/pastImports.js';
import { forgetPatient } from './patients/records/erasePatient.js';
import { followMerge } from './patients/records/mergePatients.js';
import { renameStaff } from './pharmacy/staff/renameStaff.js';
import { clearSaleTexts } from './sales/receipts/purchases.js';
import { publishStock } from './stock/ledger/publishStock.js';
import { followStockKeeping } from './stock/ledger/stockKeeping.js';
import { followControl } from './stock/registerEntries/followControl.js';

// Who handles what a lower area announces. Each list runs in its order, which is also the order of locks.
handleFacts({
  nameChanged: [({ person, fullName }) => renameStaff(person.id, fullName)],
  timeZoneChanged: [
    ({ person }) => recountDays(person.id),
    ({ person, timeZone }) => moveMedicines(person, timeZone),
  ],
  homePharmacyChosen: [endSharingElsewhere],
  branchOpening: [({ tenantId }) => lockCatalogue(tenantId)],
  stockKeepingChanged: [({ staff, changes }) => followStockKeeping(staff, changes)],
  controlChanged: [({ staff, changes }) => followControl(staff, changes)],
  lotCorrected: [applyRecallsToLot],
  stockChanged: [
    ({ branch, productIds }) => tellBackInStock(branch, productIds),
    ({ branch, productIds }) => tellOwingsInStock(branch, productIds),
    ({ branch }) => publishStock(branch.id),
    // An order is locked before its products, so this waits until the products are free.
    ({ branch, productIds }) => afterCommit(() => reworkOrders(branch, productIds)),
  ],
  patientsMerged: [
    // Orders go first, since one that is being handed over is about to make a sale.
    followMerge(Order),
    followMerge(Sale),
    followMerge(Prescription),
    followMerge(AlertOverride),
    followMerge(RecallCall),
    followMerge(FollowUpOutcome),
    followMerge(Consent),
    followMerge(CounterReading),
    followMerge(Thread),
    mergeImported,
    moveDebt,
    mergeCovers,
  ],
  itemsWithdrawn: [cancelWithdrawn],
  patientErased: [
    ({ patient }) => closePatientOrders(patient),
    ({ patient }) => clearSaleTexts({ patientId: patient.id }),
    endSharingOfRecord,
    eraseCounterReadings,
    eraseThreads,
    // These two go after those that find their rows through them.
    forgetPatient(Order),
    forgetPatient(Sale),
    keepDebtor,
  ],
  balanceChanged: [forgetSettledDebtor],
  patientLinked: [showDispensings, resumeThreads, showRecalls, showCounterReadings],
  patientUnlinked: [
    cancelOrdersOfWrongLink,
    hideDispensings,
    endThreads,
    hideRecalls,
    endSharingOfRecord,
    hideCounterReadings,
  ],
  sharingChosen: [shareProgram],
  programLeft: [({ enrollment }) => endConsents({ enrollmentId: enrollment.id })],
  medicineAdded: [({ medicine }) => settleTopUps(medicine)],
  owingClosed: [({ patient, productId }) => withdrawOwingNotices(patient, [productId])],
  orderCompleted: [
    ({ order, lines }) => recordTopUps(order, lines),
    ({ order, lines }) =>
      withdrawOwingNotices(
        order,
        lines.map(line => line.productId),
      ),
  ],
});
