import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { sweepUploads } from '../src/media/sweep-uploads';
import { aPicture, aQuestion, ask } from './support/samples';
import { useServer } from './support/test-server';

const server = useServer();
let owner, stranger, admin, jpeg;
beforeAll(async () => {
  [owner, stranger, admin] = [
    await server.member(),
    await server.member(),
    await server.admin(),
  ];
  jpeg = await aPicture().jpeg().toBuffer();
});

const uploaded = async (fields = {}) => (await owner.upload(jpeg, fields)).body;
const whoSees = async url => {
  const people = Object.entries({
    guest: server.guest,
    stranger,
    owner,
    admin,
  });
  const statuses = await Promise.all(
    people.map(async ([name, person]) => [
      name,
      (await person.call(`GET ${url}`)).status,
    ]),
  );
  return statuses.filter(([, status]) => status !== 404).map(([name]) => name);
};

test('a photo with a position and a rotation is served upright, within 1600 px and with no metadata', async () => {
  const photo = await aPicture(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '22/1 18/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  });

  const { body } = await owner.upload(photo);
  for (const [url, width, height] of [
    [body.url, 1200, 1600],
    [body.thumbnailUrl, 600, 800],
  ]) {
    const served = await sharp(
      (await owner.call(`GET ${url}`)).bytes,
    ).metadata();
    expect([
      served.width,
      served.height,
      served.exif,
      served.orientation,
    ]).toEqual([width, height, undefined, undefined]);
  }
});

test('a PNG is taken for what it is, whatever it is called', async () => {
  const { body } = await owner.upload(await aPicture().png().toBuffer());
  expect(
    (await owner.call(`GET ${body.url}`)).headers.get('content-type'),
  ).toBe('image/png');
});

test.each([
  ['a text file', async () => 'not a photo', '400 not_an_image'],
  [
    'an SVG',
    async () =>
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    '400 not_an_image',
  ],
  [
    'a HEIF',
    () => aPicture().heif({ compression: 'av1', effort: 0 }).toBuffer(),
    '400 not_an_image',
  ],
  [
    'a truncated JPEG',
    async () => (await aPicture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    '400 damaged_image',
  ],
  ['an empty file', async () => '', '400 invalid'],
  [
    'a 6 MB file',
    async () => Buffer.concat([jpeg, Buffer.alloc(6 * 1024 * 1024)]),
    '413 too_large',
  ],
  [
    'huge dimensions',
    () =>
      aPicture(8000, 8000).greyscale().png({ compressionLevel: 3 }).toBuffer(),
    '413 too_many_pixels',
  ],
])('%s named .jpg is refused', async (_, make, refusal) => {
  const { status, body } = await owner.upload(await make());
  expect(`${status} ${body.code}`).toBe(refusal);
});

test.each(['𨋢', '👨‍👩‍👧‍👦'])(
  'an alt text takes 250 of %s and not 251, at upload and at submit',
  async character => {
    const { id, altText } = await uploaded({ altText: character.repeat(250) });
    expect(altText).toBe(character.repeat(250));
    expect(
      (await uploaded({ altText: character.repeat(251) })).fields,
    ).toHaveProperty('altText');
    const refusal = await owner.call(
      'POST /questions',
      aQuestion({ images: [{ id, altText: character.repeat(251) }] }),
    );
    expect(Object.keys(refusal.body.fields)).toEqual(['images.0.altText']);
  },
);

test('four images keep their order and their own alt texts, and a fifth is refused', async () => {
  const uploads = await Promise.all(
    [1, 2, 3, 4, 5].map(number => uploaded({ altText: `相 ${number}` })),
  );
  const images = uploads.map(({ id }) => ({ id }));
  expect(
    (await owner.call('POST /questions', aQuestion({ images }))).body.fields,
  ).toEqual({ images: 'At most 4 are allowed.' });

  const question = await ask(owner, {
    images: [
      images[2],
      { ...images[0], altText: '租約第一頁' },
      { ...images[1], altText: '' },
      images[3],
    ],
  });
  expect(question.images.map(image => image.altText)).toEqual([
    '相 3',
    '租約第一頁',
    null,
    '相 4',
  ]);
});

test('a repeated upload is stored once, and its id is nobody else’s', async () => {
  const fields = { id: randomUUID(), parentId: randomUUID() };
  expect(await uploaded(fields)).toEqual(await uploaded(fields));
  expect((await stranger.upload(jpeg, fields)).body.code).toBe('id_taken');
});

test('naming a parent grants nothing, and nobody publishes the upload of another', async () => {
  const question = await ask(stranger);
  const image = await uploaded({ parentId: question.id });
  expect(
    (await server.guest.ok(`GET /questions/${question.id}`)).images,
  ).toEqual([]);
  expect(
    await stranger.outcome(
      'POST /questions',
      aQuestion({ images: [{ id: image.id }] }),
    ),
  ).toBe('400 upload_unavailable');
  expect(await whoSees(image.url)).toEqual(['owner']);
});

test('every fetch follows the parent at that moment', async () => {
  const [image, removed] = [await uploaded(), await uploaded()];
  const question = await ask(owner, { images: [image, removed] });
  expect(await whoSees(image.thumbnailUrl)).toEqual([
    'guest',
    'stranger',
    'owner',
    'admin',
  ]);

  await owner.ok(`PATCH /questions/${question.id}`, { images: [image] });
  expect(await whoSees(removed.url)).toEqual(['owner']);
  await server.setVisibility('question', question.id, 'hidden');
  expect([await whoSees(image.url), await whoSees(image.thumbnailUrl)]).toEqual(
    [
      ['owner', 'admin'],
      ['owner', 'admin'],
    ],
  );
});

test('the sweep removes old uploads that nothing lists, and spares the rest', async () => {
  const [stray, drafted, attached] = [
    await uploaded(),
    await uploaded(),
    await uploaded(),
  ];
  await owner.ok(`PUT /drafts/${randomUUID()}`, {
    title: '',
    body: '',
    images: [drafted],
    version: 0,
  });
  await ask(owner, { images: [attached] });
  const { db, files } = server.services;
  await db.execute(
    sql`update media set created_at = now() - interval '2 days'`,
  );
  const { rows } = await db.execute(
    sql`select storage_key from media where id = ${stray.id}`,
  );
  const fresh = await uploaded();

  const storeAway = { remove: () => Promise.reject(new Error('away')) };
  await expect(
    sweepUploads({ ...server.services, files: storeAway }),
  ).rejects.toThrow('away');
  await sweepUploads(server.services);
  const kept = await Promise.all(
    [stray, drafted, attached, fresh].map(({ url }) =>
      owner.outcome(`GET ${url}`),
    ),
  );
  expect(kept).toEqual(['404 not_found', '200', '200', '200']);
  await expect(files.get(rows[0].storage_key)).rejects.toThrow();
});
