import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

async function listen(listener) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
  });
  return `127.0.0.1:${listener.address().port}`;
}

/** While it is down, it hangs up on every caller. */
export async function startMailServer() {
  const mail = { isDown: false, delivered: 0, url: '' };
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onConnect: (_, done) =>
      done(
        mail.isDown
          ? Object.assign(new Error('Closed'), { responseCode: 421 })
          : undefined,
      ),
    async onData(stream, _, done) {
      await buffer(stream);
      mail.delivered++;
      done();
    },
  });
  mail.url = `smtp://${await listen(smtp.server)}`;
  return mail;
}

/** Keeps what it is given, as a bucket does. It checks no signature. */
export async function startBucket() {
  const bucket = { state: 'working', files: new Map(), url: '' };
  const listener = createServer(async (request, response) => {
    const [{ method, url }, bytes] = [request, await buffer(request)];
    if (bucket.state === 'down') {
      response.statusCode = 500;
    } else if (method === 'PUT' && bucket.state === 'full') {
      response.statusCode = 507;
    } else if (method === 'PUT') {
      bucket.files.set(url, bytes);
    } else if (method === 'DELETE') {
      bucket.files.delete(url);
    } else {
      response.write(bucket.files.get(url));
    }
    response.end();
  });
  bucket.url = `http://key:secret@${await listen(listener)}/media`;
  return bucket;
}
