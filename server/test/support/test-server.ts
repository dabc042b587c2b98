import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, vi } from 'vitest';

import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { createClient } from './client';
import { freshStorage } from './fresh-storage';

/** A real server on a fresh database, for the tests of one file or `describe`. */
export function useServer(extraEnv = () => ({}), { demo = false } = {}) {
  let storage, running, admin;
  const origin = () => running.origin;
  const guest = createClient(origin);

  async function start() {
    running = await startServer(
      readSettings(
        { PORT: '0', RATE_LIMITS: 'off', ...storage.env, ...extraEnv() },
        demo,
      ),
    );
  }

  beforeAll(async () => {
    // Sign-in codes are printed there.
    vi.spyOn(console, 'log').mockImplementation(() => {});
    storage = await freshStorage();
    await start();
  });
  afterAll(async () => {
    await running.stop();
    await storage.remove();
  });

  async function lastMessageTo(to: string) {
    const lines = (
      await readFile(join(storage.env.DATA_DIR, 'mailbox.jsonl'), 'utf8')
    )
      .trim()
      .split('\n');
    return JSON.parse(lines.findLast(line => JSON.parse(line).to === to));
  }

  /** Signed in, but with no name and no terms yet. */
  async function newcomer(email = `${randomUUID()}@example.com`) {
    await guest.ok('POST /auth/email-link', { email });
    const { accessToken, refreshToken, user } = await guest.ok(
      'POST /auth/verify',
      { email, code: (await lastMessageTo(email)).code },
    );
    return {
      ...createClient(origin, accessToken),
      id: user.id,
      email,
      refreshToken,
    };
  }

  async function member(displayName = '阿明', email?: string) {
    const person = await newcomer(email);
    await person.ok('PATCH /me', { displayName, acceptTerms: true });
    return person;
  }

  const server = {
    guest,
    origin,
    lastMessageTo,
    newcomer,
    member,
    as: (token: string) => createClient(origin, token),
    admin: () => (admin ??= member('管理員', 'admin@example.com')),
    async writer(expertise = ['housing'], displayName = '陳答主') {
      const person = await member(displayName);
      await (
        await server.admin()
      ).ok(`PATCH /admin/users/${person.id}`, { role: 'writer', expertise });
      return person;
    },
    async setVisibility(
      type: string,
      id: string,
      visibility: 'public' | 'hidden',
    ) {
      await (
        await server.admin()
      ).ok(`PUT /admin/content/${type}/${id}/visibility`, { visibility });
    },
    async restart() {
      await running.stop();
      await start();
    },
    /** For what no route shows, such as a recount from the rows or the passing of time. */
    get services() {
      return running.services;
    },
  };
  return server;
}
