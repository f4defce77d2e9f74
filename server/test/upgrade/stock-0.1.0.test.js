import { testStockOf } from './support/testStockOf.js';

testStockOf('0.1.0');
