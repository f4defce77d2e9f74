import { outcomesOf } from './outcomes.js';

export default [{ name: 'followUpCalls', read: outcomesOf }];
