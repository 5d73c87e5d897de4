import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { chromium } from '@playwright/test';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';

import { apiClient, fileForm } from '@/dev/apiClient';
import { findChromium } from '@/dev/browser';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '@/dev/sample/logins';
import { writeSandboxReceipt } from '@/dev/sandboxReceipt';
import { SAMPLE_MARK } from '@/server/platform/sampleMark';
import { COMPANY } from '@/test/support/joining';
import { PASSWORD, PHOTO_PATH } from '@/test/support/members';

import { newDeployment } from './support/deployment';

async function mailbox() {
  const letters = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      text(stream).then((letter) => done(void letters.push(letter))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const codeFor = (email) =>
    vi.waitFor(
      () => letters.findLast((letter) => letter.includes(email)).match(/\s(\d{6})\b/)[1],
      15_000,
    );
  return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, codeFor };
}

test('an operator opens an empty marketplace and admits its first member', async () => {
  const [deployment, mail] = [await newDeployment(), await mailbox()];
  const { url, guest, logs } = await deployment.start({ SMTP_URL: mail.url });
  const admin = (...words) =>
    promisify(execFile)(process.execPath, ['dist/server/admin.js', ...words], {
      env: deployment.settings,
    });
  const secrets = [PASSWORD];

  async function join(email) {
    const { token } = await guest.post('/auth/signup', { email, password: PASSWORD });
    const [member, code] = [apiClient(url, token), await mail.codeFor(email)];
    secrets.push(token, `"${code}"`);
    await member.post('/auth/confirm', { code });
    await member.put('/profile', COMPANY);
    return member;
  }

  expect(
    (
      await guest.send('POST', '/auth/login', {
        email: SAMPLE_LOGINS.buyer,
        password: SAMPLE_PASSWORD,
      })
    ).body.code,
  ).toBe('wrong_credentials');
  const [staff, member] = [await join('staff@loupe.example'), await join('ada@loupe.example')];
  await admin('reviewer', 'staff@loupe.example');
  const { fileUrl } = await member.post(
    '/uploads',
    fileForm({ purpose: 'verification' }, readFileSync(PHOTO_PATH), 'paper.webp'),
  );
  const { id } = await member.post('/verifications', { kind: 'business', fileUrl });
  await staff.post(`/reviews/${id}/decision`, { decision: 'approved' });

  const receipt = writeSandboxReceipt({
    purchaseId: id,
    plan: 'pro',
    expiresAt: Date.UTC(2099, 0),
  });
  expect((await member.send('POST', '/subscription/sync', { receipt })).body.code).toBe('no_store');
  await admin('plan', 'ada@loupe.example', 'buyer', '2099-01-01');
  expect((await member.get('/listings')).items).toEqual([]);

  expect(logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ path: '/auth/signup', method: 'POST' }),
  );
  expect(secrets.filter((secret) => logs.join().includes(secret))).toEqual([]);
});

test('the built web app runs under its security headers, and offers the invoice route', async () => {
  const server = await (await newDeployment()).start();
  const { email } = await server.buyer({ plan: null });
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en-US' });
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  const headers = (await page.goto(`${server.url}/welcome`)).headers();
  expect(headers['content-security-policy']).toContain(`script-src 'self';`);
  expect(headers['x-content-type-options']).toBe('nosniff');
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  expect(await page.getByText(/^Write to/).textContent()).toContain('members@brifka.example');
  expect(errors).toEqual([]);
});

test('a faulty set-up stops the start with its fix', async () => {
  const deployment = await newDeployment();
  const changed = (parts) => ({
    DATABASE_URL: Object.assign(new URL(deployment.settings.DATABASE_URL), parts).href,
  });
  await expect(deployment.start({ SMTP_URL: '', PORT: 'eighty' })).rejects.toThrow(
    /PORT is malformed.*\nSMTP_URL is missing/,
  );
  await expect(deployment.start(changed({ username: 'brifka_nobody' }))).rejects.toThrow(
    'refused the login',
  );

  const first = await deployment.start();
  const { port } = new URL(first.url);
  await expect(deployment.start({ PORT: port })).rejects.toThrow(`Port ${port} is in use`);
  await first.stop();
  await expect(deployment.start(changed({ host: `127.0.0.1:${port}` }))).rejects.toThrow(
    'does not answer',
  );

  await deployment.query(`create table ${SAMPLE_MARK} ()`);
  await expect(deployment.start()).rejects.toThrow('sample database');
});

test('servers that start together share the migration and the rate limits', async () => {
  const deployment = await newDeployment();
  const servers = await Promise.all([deployment.start(), deployment.start(), deployment.start()]);
  const statuses = [];
  for (let attempt = 0; attempt < 12; attempt++) {
    const guess = { email: 'ada@loupe.example', password: `guess ${attempt}` };
    statuses.push((await servers[attempt % 3].guest.send('POST', '/auth/login', guess)).status);
  }
  expect([statuses[0], statuses.at(-1)]).toEqual([401, 429]);
});

test('a server that is told to stop first finishes the request under way', async () => {
  const deployment = await newDeployment();
  const server = await deployment.start();
  const seller = await server.seller();
  const { id } = await seller.publish();
  const holder = await deployment.pool.connect();
  await holder.query('begin; select from listings for no key update');

  const edit = seller.patch(`/listings/${id}`, { carat: 3 });
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => deployment.query(waiting), { timeout: 10_000 }).not.toEqual([]);
  const exit = server.stop('SIGTERM');
  await expect.poll(() => server.logs.join(), { timeout: 10_000 }).toContain('stopping');
  holder.release(true);

  expect(await edit).toMatchObject({ carat: 3 });
  expect(await exit).toBe(0);
});
