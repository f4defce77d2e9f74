export * from '../handover/handOverOrder.js';
