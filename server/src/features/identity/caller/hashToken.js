import { hash } from 'node:crypto';

export const hashToken = token => hash('sha256', token, 'buffer');
