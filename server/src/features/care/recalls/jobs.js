import { mailRecall } from './mailRecall.js';

export default [{ name: 'mail-recall', run: mailRecall }];
