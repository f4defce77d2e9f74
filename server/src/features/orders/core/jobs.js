import { mailCustomer } from './mailCustomer.js';

export default [{ name: 'mail-order-news', run: mailCustomer }];
