import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { main, run, tool } from './processes.mjs';
import { ensureDependencies, installDebianPackages } from './setup.mjs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;

/** Debian keeps the server's programs off the PATH. */
function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  return [
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(path.delimiter),
  ].find((folder) => existsSync(path.join(folder, 'initdb')));
}

async function ensurePrograms() {
  if (!findPrograms() && isRoot && existsSync('/usr/bin/apt-get')) await installDebianPackages('postgresql');
  const folder = findPrograms();
  if (!folder) throw new Error('PostgreSQL is missing. Install it, or set TEST_DATABASE_URL to a server for tests.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  const idOfNobody = (kind) => Number(execFileSync('id', [kind, 'nobody']));
  return isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : {};
}

/** The cluster listens only on a socket in a private folder, so it needs no free port and no password. */
async function withCluster(work) {
  const programs = await ensurePrograms();
  const folder = mkdtempSync(path.join(tmpdir(), 'site-audit-pg-'));
  const owner = clusterOwner();
  const postgres = (program, ...args) =>
    run(path.join(programs, program), ['-D', path.join(folder, 'data'), ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  try {
    if (isRoot) chownSync(folder, owner.uid, owner.gid);
    await postgres('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
    const settings = `-c listen_addresses= -c max_connections=300 -k "${folder}"`;
    await postgres('pg_ctl', 'start', '-l', path.join(folder, 'log'), '-o', settings);
    const url = `postgres://postgres@localhost/postgres?host=${encodeURIComponent(folder)}`;
    await work(url).finally(() => postgres('pg_ctl', 'stop', '-m', 'immediate'));
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

function testOn(url) {
  const chosen = process.argv.length > 2 ? process.argv.slice(2) : ['server/test'];
  return tool('jest', [...chosen, '--selectProjects', 'node'], { env: { TEST_DATABASE_URL: url } });
}

await main(async () => {
  await ensureDependencies();
  await (process.env.TEST_DATABASE_URL ? testOn(process.env.TEST_DATABASE_URL) : withCluster(testOn));
});
