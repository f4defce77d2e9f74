import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { topicOf } from '@ambervial/domain/admin/auditTopics';
import { createFormat } from '@ambervial/domain/format';
import i18n from '../../src/i18n';
import { describeAudit } from '../../src/screens/signedIn/admin/describeAudit';

const FEATURES = 'server/src/features';

// Any quoted 'entity.verb' that is not an event's type, a field or a file's name. One built from parts is found
// too, and fails, since its sentence could not be checked.
const DOTTED_NAME =
  /(?<!(?:type|field): )['`](\w{3,}\.(?!(?:js|jpg|pdf|csv)['`])(?:\w+(?=')|\w*\${))/g;

test('every audit action in the server’s code has a sentence', () => {
  const actions = readdirSync(FEATURES, { recursive: true })
    .filter(file => file.endsWith('.js'))
    .map(file => readFileSync(join(FEATURES, file), 'utf8'))
    .filter(source => source.includes('/audit/audit'))
    .flatMap(source => [...source.matchAll(DOTTED_NAME)].map(([, name]) => name))
    .filter(name => !i18n.exists(name, { count: 1 }));

  expect(actions).toEqual(expect.arrayContaining(['supplier.added', 'tenant.deliveryOff']));
  expect(actions.filter(action => !i18n.exists(`audit.${action}`, { count: 1 }))).toEqual([]);
});

test('every audited entity comes under a topic of the filter', () => {
  const entities = Object.keys(i18n.getResource('en', 'translation', 'audit'));
  expect(entities.filter(entity => !topicOf(entity))).toEqual([]);
});

test('a sentence shows roles, numbers and money in the reader’s language', () => {
  const format = createFormat({ language: 'fr', timeZone: 'UTC', currency: 'EUR' });
  const say = (action, details) =>
    describeAudit({ action, actorName: 'Grace', details }, i18n.getFixedT('fr'), format);

  expect(say('membership.joined', { role: 'cashier' })).toBe(
    'Grace a rejoint l’équipe comme Caissier',
  );
  expect(say('tenant.discountLimitSet', { before: 10, percent: 12.5 })).toMatch(
    /de 10\s% à 12,5\s%/,
  );
  expect(say('sale.refunded', { receiptNo: 7, refundAmount: '8.70' })).toMatch(/8,70\s€/);
});
