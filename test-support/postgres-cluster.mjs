import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS_DIR = '/usr/lib/postgresql';

/** Debian keeps PostgreSQL's programs off the PATH; elsewhere they are on it. */
function programPath(name) {
  const versions = existsSync(DEBIAN_VERSIONS_DIR)
    ? readdirSync(DEBIAN_VERSIONS_DIR).sort((a, b) => b - a)
    : [];
  return (
    versions
      .map(version => join(DEBIAN_VERSIONS_DIR, version, 'bin', name))
      .find(existsSync) ?? name
  );
}

function run(name, args) {
  // PostgreSQL refuses to run as root.
  const [file, ...rest] = [
    ...(process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
    programPath(name),
    ...args,
  ];
  return promisify(execFile)(file, rest, { cwd: tmpdir() });
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL of its own on loopback, with default settings but for `settings`. */
export async function startPostgres(settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'life-q-postgres-'));
  await chmod(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () =>
    run('pg_ctl', [
      'start',
      '-w',
      '-D',
      data,
      '-l',
      join(folder, 'log'),
      '-o',
      options,
    ]);
  const stop = () => run('pg_ctl', ['stop', '-w', '-D', data, '-m', 'fast']);

  await run('initdb', [
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
  ]);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop().finally(() => rm(folder, { recursive: true })),
  };
}
