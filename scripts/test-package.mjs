// Installs the package as an operator would, from a tarball and from git, and takes an audit through each install.
// The install from git sees only what is committed.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { main, npm, readJson, ROOT } from './processes.mjs';
import { startServerProcess } from './serverProcess.cjs';
import { ensureDependencies } from './setup.mjs';

const TYPED_ANSWERS = { text: 'Seen', textarea: 'Seen', number: '1', date: '2027-01-15', time: '09:30' };

async function request(url, init) {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(60_000) });
  if (!response.ok) assert.fail(`${url} answered ${response.status}: ${await response.text()}`);
  return response;
}

async function checkWebApp(url) {
  assert.match(await (await request(url)).text(), /<title>Site Audit<\/title>/);
  const serviceWorker = await (await request(`${url}/service-worker.js`)).text();
  const files = [...serviceWorker.matchAll(/\burl:"([^"]+)"/g)].map(([, file]) => file);
  assert.ok(
    files.some((file) => /\/index-\w+\.js$/.test(file)),
    'The service worker does not list the app.',
  );
  for (const file of files) await (await request(`${url}/${file}`)).arrayBuffer();
}

async function signIn(url, { organisation, users }) {
  let token;
  const call = async (method, route, body) => {
    const isJson = body && !(body instanceof FormData);
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    };
    return (await request(url + route, { method, headers, body: isJson ? JSON.stringify(body) : body })).json();
  };
  const { email, password } = users.find((user) => user.password);
  ({ token } = await call('POST', '/auth/login', { orgCode: organisation.code, email, password }));
  return call;
}

/** Answers each question that ends up visible. The sample puts every parent before its children. */
function answerAll({ sections }, updatedAt) {
  const values = new Map();
  for (const { id, type, options, showIf } of sections.flatMap((section) => section.questions)) {
    if (showIf && ![values.get(showIf.questionId)].flat().includes(showIf.equals)) continue;
    values.set(id, TYPED_ANSWERS[type] ?? (type === 'checkbox' ? [options[0].value] : options[0].value));
  }
  return [...values].map(([questionId, value]) => ({ id: randomUUID(), questionId, value, updatedAt }));
}

async function checkAuditToEmail(url, installed) {
  const call = await signIn(url, readJson(path.join(installed, 'server/sample/organisation.json')));
  const [{ id: auditId, templateId, templateVersion, subjectId }] = await call('GET', '/audits');
  const templates = await call('GET', '/templates');
  const template = templates.find(({ id, version }) => id === templateId && version === templateVersion);
  const [assignee] = await call('GET', '/users');
  const now = new Date().toISOString();

  const sharp = createRequire(import.meta.url)('sharp');
  const jpeg = await sharp(readFileSync(path.join(installed, 'server/sample/logo.png')))
    .jpeg()
    .toBuffer();
  const photo = { id: randomUUID(), caption: 'Blocked exit' };
  const upload = new FormData();
  for (const [name, value] of Object.entries({ ...photo, auditId })) upload.append(name, value);
  upload.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
  const { remoteKey } = await call('POST', '/photos', upload);

  await call('PUT', `/audits/${auditId}`, {
    templateId,
    templateVersion,
    subjectId,
    updatedAt: now,
    answers: answerAll(template, now),
    photos: [{ ...photo, remoteKey, takenAt: now }],
  });
  const title = 'Clear the east exit';
  const { notifyState } = await call('PUT', `/actions/${randomUUID()}`, {
    auditId,
    title,
    description: '',
    priority: 'high',
    dueDate: '2027-01-15',
    assigneeId: assignee.id,
    status: 'open',
  });
  assert.equal(notifyState, 'sent');
  assert.ok((await (await request(`${url}/inbox`)).text()).includes(title), 'The e-mail is not in the inbox.');
}

async function checkInstall(folder, source) {
  console.log(`\n== npm install ${source}`);
  mkdirSync(folder);
  // Stops npm from looking for a project in the folders above.
  writeFileSync(path.join(folder, 'package.json'), '{}');
  await npm(['install', '--no-audit', '--no-fund', source], { cwd: folder });
  await npm(['exec', '--no', '--', 'site-audit', '--version'], { cwd: folder });

  const installed = path.join(folder, 'node_modules/site-audit');
  const command = path.join(installed, readJson(path.join(installed, 'package.json')).bin['site-audit']);
  const { url, stop } = await startServerProcess([command, 'demo'], { cwd: folder, env: { DATA_DIR: '' } });
  try {
    await checkWebApp(url);
    await checkAuditToEmail(url, installed);
  } finally {
    await stop();
  }
  console.log('== It serves the app, and an audit reached its e-mail.');
}

await main(async () => {
  await ensureDependencies();
  const scratch = mkdtempSync(path.join(tmpdir(), 'site-audit-package-'));
  try {
    await npm(['pack', '--loglevel', 'warn', '--pack-destination', scratch]);
    const [tarball] = readdirSync(scratch);
    await checkInstall(path.join(scratch, 'from-tarball'), path.join(scratch, tarball));
    await checkInstall(path.join(scratch, 'from-git'), `git+${pathToFileURL(ROOT)}`);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
});
