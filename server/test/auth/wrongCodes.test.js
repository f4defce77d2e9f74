import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPerson } from '../support/people.js';
import { letMinutesPass, repeat, untilHeldBack, visitorAs } from '../support/signingIn.js';
import { codeMailedTo, longCodeMailedTo } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

const testServer = withServer();

const newEmail = () => `${randomUUID()}@example.test`;
const mailCount = email => testServer.mailbox.messages.filter(({ to }) => to === email).length;
const assertAccepted = async call => assert.equal((await call).status, 200);

const ownerWithCode = async () => {
  const email = newEmail();
  const owner = visitorAs(email);
  await owner.askForCode();
  return { email, owner, code: await codeMailedTo(email) };
};

test('her code outlives the codes that others ask for, even at her address', async () => {
  const { email, owner, code } = await ownerWithCode();
  await untilHeldBack(visitorAs(email, owner).askForCode);

  await assertAccepted(owner.signIn({ code }));
});

test('her code outlives wrong codes from elsewhere, which get five tries between them', async () => {
  const { email, owner, code } = await ownerWithCode();
  await repeat(5, () => visitorAs(email).tryWrongCode());

  await assertRefused(visitorAs(email).signIn({ code }), 422, 'auth.wrongCode');
  await assertAccepted(owner.signIn({ code }));
});

test('a code works after the tablet has moved to another network', async () => {
  const { email, code } = await ownerWithCode();
  await assertAccepted(visitorAs(email).signIn({ code }));
});

test('a stranger’s requests for codes leave her own', async () => {
  const email = newEmail();
  await repeat(20, visitorAs(email).askForCode);

  assert.equal(await untilHeldBack(visitorAs(email).askForCode), 5);
});

test('a code that her tablet asked for outlives a colleague’s wrong codes at her address', async () => {
  const email = newEmail();
  const colleague = visitorAs(email);
  const tablet = visitorAs(email, { address: colleague.address, deviceKey: randomUUID() });
  await tablet.askForCode();
  await repeat(12, colleague.tryWrongCode);

  await assertAccepted(tablet.signIn({ code: await codeMailedTo(email) }));
});

test('with the address held back, a known tablet takes her six digits, and a wrong try tells nothing', async () => {
  const { email, owner, code } = await ownerWithCode();
  const { deviceKey } = (await owner.signIn({ code })).body;
  const tablet = visitorAs(email, { address: owner.address, deviceKey });
  await untilHeldBack(() => owner.askForCode().then(owner.tryWrongCode));
  await letMinutesPass(10);
  await tablet.askForCode();

  await repeat(6, () => assertRefused(tablet.tryWrongCode(), 429, 'auth.tooManyWrongCodes'));
  await assertRefused(tablet.askForCode(), 429, 'auth.tooManyCodes');
  await assertAccepted(tablet.signIn({ code: await codeMailedTo(email) }));
});

test('past 15 mails in an hour, one more goes out only when no code works any more', async () => {
  const email = newEmail();
  const askAtOnce = () =>
    Promise.all(Array.from({ length: 20 }, () => visitorAs(email).askForCode()));

  await askAtOnce();
  assert.ok([15, 16].includes(mailCount(email)), 'one that is past the limit may come first');
  const before = mailCount(email);
  await letMinutesPass(10);
  await askAtOnce();
  assert.equal(mailCount(email), before + 1);
  await assertAccepted(visitorAs(email).signIn({ code: await codeMailedTo(email) }));
});

test('when a colleague at her address has used up everything, the long code lets her in, once', async () => {
  const { profile, password } = await createPerson();
  const shared = visitorAs(profile.email);
  await untilHeldBack(shared.tryWrongPassword);
  await untilHeldBack(() => shared.askForCode().then(shared.tryWrongCode));
  await repeat(10, () => shared.signIn({ code: 'BBBB-BBBB-BBBB-BBBB' }));

  await assertRefused(shared.signIn({ password }), 429);
  await assertRefused(shared.askForCode(), 429, 'auth.tooManyCodes');
  const { message } = await assertRefused(
    shared.signIn({ code: await codeMailedTo(profile.email) }),
    429,
  );
  assert.match(message, /long code/);
  assert.ok(mailCount(profile.email) <= 11);

  const code = (await longCodeMailedTo(profile.email)).toLowerCase().replaceAll('-', ' ');
  assert.equal((await shared.signIn({ code })).body.profileId, profile.id);
  await assertRefused(shared.signIn({ code }), 422, 'auth.wrongCode');
});

test('a long code is for one email, and for ten minutes', async () => {
  const [{ email, owner }, other] = [await ownerWithCode(), await ownerWithCode()];
  const code = await longCodeMailedTo(email);

  await assertRefused(other.owner.signIn({ code }), 422, 'auth.wrongCode');
  await letMinutesPass(10);
  await assertRefused(owner.signIn({ code }), 422, 'auth.wrongCode');
});

test('signing in voids the codes of the other mails', async () => {
  const { email, owner, code } = await ownerWithCode();
  await owner.askForCode();
  await assertAccepted(owner.signIn({ code: await codeMailedTo(email) }));

  await assertRefused(owner.signIn({ code }), 422, 'auth.wrongCode');
});

test('all addresses together get 100 guesses a day, where a try at five codes is five guesses', async () => {
  const email = newEmail();
  const rounds = await repeat(5, async () => {
    await letMinutesPass(60);
    const stranger = visitorAs(email);
    await Promise.all(Array.from({ length: 5 }, stranger.askForCode));
    return (await repeat(5, stranger.tryWrongCode)).filter(({ status }) => status === 422).length;
  });

  assert.deepEqual(rounds, [5, 5, 5, 5, 0]);
});

test('requests and wrong codes get the same answers with or without an account', async () => {
  const answersFor = async email => {
    const { askForCode, tryWrongCode } = visitorAs(email);
    const replies = [...(await repeat(6, askForCode)), ...(await repeat(6, tryWrongCode))];
    return replies.map(({ status, body }) => ({ status, body }));
  };

  assert.deepEqual(
    await answersFor((await createPerson()).profile.email),
    await answersFor(newEmail()),
  );
});
