export * from '../cancelling/cancelOpenOrders.js';
