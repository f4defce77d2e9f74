export * from '../packing/reworkOrders.js';
