import { aPicture, post, roomsOf, say } from '../server/test/support/samples';
import { button, card, field, sheet, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

async function addPhoto(page, scope, description: string) {
  const choosing = page.waitForEvent('filechooser');
  await button(scope, /^Add photo/).click();
  await (
    await choosing
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await aPicture().jpeg().toBuffer(),
  });
  await field(scope, /1 of 1, description/).fill(description);
}

async function write(page, words: string) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

async function holdRecordButton(page) {
  await button(page, 'Record a voice message').hover();
  await page.mouse.down();
}

test('a post with a photo is read and commented on', async ({
  open,
  server,
}) => {
  const page = await open(await server.member(), 'community');
  await button(page, 'Post').click();
  await field(page, 'Your post').fill('樓下新開咗間茶記');
  await addPhoto(page, page, '茶記門口');
  await button(page, 'Publish').click();
  await expect(button(page, /茶記門口/)).toBeVisible();

  const reader = await open(await server.member(), 'community');
  await button(reader, 'Comments (0)').first().click();
  await field(reader, 'Write a comment').fill('奶茶好唔好飲？');
  await button(reader, 'Send').click();
  await expect(field(reader, 'Write a comment')).toHaveValue('');
  await expect(text(reader, '奶茶好唔好飲？')).toBeVisible();
});

test('two people exchange text, a photo and voice, each once and in order across a restart', async ({
  open,
  server,
}) => {
  const [amy, ben] = [await server.member('Amy'), await server.member('Ben')];
  const roomId = (await roomsOf(amy))[1];
  const amys = await open(amy, 'community', { permissions: ['microphone'] });
  await tab(amys, 'Chat rooms').click();
  await card(amys, 'Housing and property').click();
  const bens = await open(ben, `rooms/${roomId}`);
  await expect(text(bens, 'No messages yet')).toBeVisible();
  await expect(text(amys, 'Say hello')).toBeVisible();
  await write(amys, 'line 1');
  await expect(text(bens, 'line 1')).toBeVisible();

  await goOffline(bens);
  await write(bens, 'line 3');
  await expect(text(bens, 'Offline, try again')).toBeVisible();
  await server.stop();
  await expect(text(amys, 'Reconnecting')).toBeVisible();
  await server.start();
  await say(await amy.connect(), roomId, 'line 2');
  await goOnline(bens);
  await expect(text(bens, 'line 2')).toBeVisible();
  await expect(field(bens, 'Message')).toHaveValue('line 3');
  await button(bens, 'Send').click();
  for (const page of [amys, bens]) {
    const lines = page
      .getByText(/^line \d$/)
      .and(page.locator(':not(textarea)'));
    const topToBottom = () =>
      lines.evaluateAll(all =>
        all
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map(line => line.textContent),
      );
    await expect
      .poll(topToBottom, { timeout: 30_000 })
      .toEqual(['line 1', 'line 2', 'line 3']);
  }

  await button(bens, 'Send a photo').click();
  await addPhoto(bens, sheet(bens), '漏水位置');
  await button(sheet(bens), 'Send').click();
  await expect(button(amys, /漏水位置/)).toBeVisible();

  await holdRecordButton(amys);
  await expect(text(amys, /0:0[1-9] \/ 2:00/)).toBeVisible();
  await amys.mouse.move(300, 700, { steps: 5 });
  await expect(field(amys, 'Message')).toBeVisible();
  await amys.mouse.up();
  await holdRecordButton(amys);
  await expect(text(amys, /0:0[2-9] \/ 2:00/)).toBeVisible();
  await amys.mouse.up();
  await button(bens, /^Play voice message/).click();
  await expect(button(bens, 'Stop playing')).toBeVisible();
  const { items } = await ben.ok(`GET /rooms/${roomId}/messages`);
  expect(items.map(message => message.kind)).toEqual([
    'voice',
    'image',
    'text',
    'text',
    'text',
  ]);

  await server.setVisibility('message', items.at(-1).id, 'hidden');
  await expect(text(bens, 'line 1')).toBeHidden();
});

test("the list of rooms follows each room's last message, also after a visit to it", async ({
  open,
  server,
}) => {
  const [reader, speaker] = [await server.member(), await server.member('Cat')];
  const roomId = (await roomsOf(reader))[3];
  const socket = await speaker.connect();
  const page = await open(reader, 'community?section=rooms');
  await expect(card(page, 'General')).toBeVisible();
  await say(socket, roomId, 'first');
  await card(page, 'Cat: first').click();
  await field(page, 'Message').waitFor();
  await say(socket, roomId, 'second');
  await expect(text(page, /^second$/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Cat: second')).toBeVisible();

  const third = await say(socket, roomId, 'third');
  await expect(card(page, 'Cat: third')).toBeVisible();
  await server.setVisibility('message', third.id, 'hidden');
  await expect(card(page, 'Cat: second')).toBeVisible();
});

test('a post that failed to load comes with its comments at one more try', async ({
  open,
  server,
}) => {
  const member = await server.member();
  const posted = await post(member, { body: '停水通知' });
  const page = await open(member, 'more');
  const isPost = url => url.pathname.startsWith('/posts/');
  await page.route(isPost, route => route.fulfill({ status: 500 }));
  await page.goto(`./posts/${posted.id}`);
  await button(page, 'Try again').waitFor();
  await page.unroute(isPost);
  await button(page, 'Try again').click();
  await expect(text(page, posted.body)).toBeVisible();
  await expect(text(page, 'No comments yet')).toBeVisible();
});

test('acceptance check 9: a denied microphone is explained, and nothing is sent', async ({
  open,
  server,
}) => {
  const member = await server.member();
  const roomId = (await roomsOf(member))[2];
  const page = await open(member, `rooms/${roomId}`, { permissions: [] });
  await holdRecordButton(page);
  await expect(text(page, 'Voice messages need the microphone')).toBeVisible();
  await page.mouse.up();
  await button(page, /settings/i).click();
  await expect(text(page, 'Allow the microphone')).toBeVisible();
  await field(page, 'Message').fill('Typing instead');
  await expect(text(page, 'Voice messages need the microphone')).toBeHidden();
  expect((await member.ok(`GET /rooms/${roomId}/messages`)).items).toEqual([]);
});
