import { readFileSync } from 'node:fs';

export const LOGINS = JSON.parse(readFileSync(new URL('../logins.json', import.meta.url), 'utf8'));
