export { Attempt } from './identity/Attempt.js';
export { AuditLog } from './identity/AuditLog.js';
export { KnownSource } from './identity/KnownSource.js';
export { Profile } from './identity/Profile.js';
export { Session } from './identity/Session.js';
export { SignInCode } from './identity/SignInCode.js';
export { UsedId } from './identity/UsedId.js';
export { Write } from './identity/Write.js';

export { Branch } from './pharmacy/Branch.js';
export { Counter } from './pharmacy/Counter.js';
export { FormerStaffName } from './pharmacy/FormerStaffName.js';
export { FormerTimeZone } from './pharmacy/FormerTimeZone.js';
export { Invite } from './pharmacy/Invite.js';
export { Membership } from './pharmacy/Membership.js';
export { Tenant } from './pharmacy/Tenant.js';

export { BalanceEntry } from './balances/BalanceEntry.js';
export { Insurer } from './balances/Insurer.js';
export { PartyPayment } from './balances/PartyPayment.js';
export { Settlement } from './balances/Settlement.js';

export { CostCeiling } from './catalogue/CostCeiling.js';
export { DrugReference } from './catalogue/DrugReference.js';
export { OwnPair } from './catalogue/OwnPair.js';
export { Product } from './catalogue/Product.js';
export { ProductWord } from './catalogue/ProductWord.js';
export { Repricing } from './catalogue/Repricing.js';
export { RepricingLine } from './catalogue/RepricingLine.js';
export { SubstanceCorrection } from './catalogue/SubstanceCorrection.js';

export { DailyMoveValue } from './stock/DailyMoveValue.js';
export { DailyStockChange } from './stock/DailyStockChange.js';
export { HeldLot } from './stock/HeldLot.js';
export { ImportRefusal } from './stock/ImportRefusal.js';
export { ImportRow } from './stock/ImportRow.js';
export { ProductImport } from './stock/ProductImport.js';
export { RegisterEntry } from './stock/RegisterEntry.js';
export { Reservation } from './stock/Reservation.js';
export { StockBatch } from './stock/StockBatch.js';
export { StockLevel } from './stock/StockLevel.js';
export { StockMove } from './stock/StockMove.js';
export { Stocktake } from './stock/Stocktake.js';
export { StocktakeAnswer } from './stock/StocktakeAnswer.js';
export { StocktakeCount } from './stock/StocktakeCount.js';
export { StocktakeLine } from './stock/StocktakeLine.js';
export { Transfer } from './stock/Transfer.js';
export { TransferLine } from './stock/TransferLine.js';

export { DiscardedRecord } from './health/DiscardedRecord.js';
export { DoseLog } from './health/DoseLog.js';
export { Enrollment } from './health/Enrollment.js';
export { Measurement } from './health/Measurement.js';
export { MeasurementDay } from './health/MeasurementDay.js';
export { MeasurementImport } from './health/MeasurementImport.js';
export { Medicine } from './health/Medicine.js';

export { AlertOverride } from './patients/AlertOverride.js';
export { Consent } from './patients/Consent.js';
export { CounterReading } from './patients/CounterReading.js';
export { Cover } from './patients/Cover.js';
export { ImportedPatient } from './patients/ImportedPatient.js';
export { LinkCode } from './patients/LinkCode.js';
export { Look } from './patients/Look.js';
export { MergedPatient } from './patients/MergedPatient.js';
export { Patient } from './patients/Patient.js';
export { PatientImport } from './patients/PatientImport.js';
export { PatientWord } from './patients/PatientWord.js';
export { Prescription } from './patients/Prescription.js';
export { PrescriptionItem } from './patients/PrescriptionItem.js';

export { ClaimLine } from './sales/ClaimLine.js';
export { DailyCashierSale } from './sales/DailyCashierSale.js';
export { DailyPayment } from './sales/DailyPayment.js';
export { DailyProductSale } from './sales/DailyProductSale.js';
export { DailyRateSale } from './sales/DailyRateSale.js';
export { DailySale } from './sales/DailySale.js';
export { MonthlyProductSale } from './sales/MonthlyProductSale.js';
export { Payment } from './sales/Payment.js';
export { Refund } from './sales/Refund.js';
export { RefundLine } from './sales/RefundLine.js';
export { RefundPayment } from './sales/RefundPayment.js';
export { Sale } from './sales/Sale.js';
export { SaleAllocation } from './sales/SaleAllocation.js';
export { SaleLine } from './sales/SaleLine.js';
export { Till } from './sales/Till.js';

export { Delivery } from './purchasing/Delivery.js';
export { DeliveryCharge } from './purchasing/DeliveryCharge.js';
export { DeliveryCorrection } from './purchasing/DeliveryCorrection.js';
export { DeliveryLine } from './purchasing/DeliveryLine.js';
export { PurchaseOrder } from './purchasing/PurchaseOrder.js';
export { PurchaseOrderLine } from './purchasing/PurchaseOrderLine.js';
export { Supplier } from './purchasing/Supplier.js';
export { ReturnCredit } from './purchasing/ReturnCredit.js';
export { SupplierReturn } from './purchasing/SupplierReturn.js';
export { SupplierReturnLine } from './purchasing/SupplierReturnLine.js';

export { DispatchedLot } from './orders/DispatchedLot.js';
export { Order } from './orders/Order.js';
export { OrderEvent } from './orders/OrderEvent.js';
export { OrderLine } from './orders/OrderLine.js';
export { PrescriptionPhoto } from './orders/PrescriptionPhoto.js';

export { Claim } from './finance/Claim.js';
export { DayClose } from './finance/DayClose.js';
export { Expense } from './finance/Expense.js';
export { RemovedExpense } from './finance/RemovedExpense.js';
export { OpeningFloat } from './finance/OpeningFloat.js';

export { HomeTopUp } from './care/HomeTopUp.js';
export { Message } from './care/Message.js';
export { Notice } from './care/Notice.js';
export { Recall } from './care/Recall.js';
export { RecallCall } from './care/RecallCall.js';
export { StockAlert } from './care/StockAlert.js';
export { Thread } from './care/Thread.js';
export { ThreadMember } from './care/ThreadMember.js';
