import { sumOf, toMoney } from '../money.js';
import { valueAtCost } from './valueAtCost.js';

/** What lots cost together, rounded once. */
export const totalAtCost = (lots, currency) => toMoney(sumOf(lots.map(valueAtCost)), currency);
