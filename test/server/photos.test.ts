import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, beforeEach, describe, test } from 'node:test';

import { expect } from 'expect';
import sharp from 'sharp';

import { MAX_UPLOAD_BYTES } from '@/server/photos/photoRoutes';

import { runInParallel } from './support/concurrency';
import { expectApiError } from './support/httpClient';
import { createImage, createJpeg, readPixel } from './support/images';
import { getPhotoPath, signInDevice } from './support/testDevice';
import { startTestServer } from './support/testServer';

let server, device, session;
before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  device = await signInDevice(server);
  session = await device.createSession();
});

async function readStoredMetadata(size = 'full') {
  return sharp((await device.downloadPhoto(session, size)).body).metadata();
}

describe('encoding', () => {
  for (const format of ['jpeg', 'png', 'webp']) {
    test(`a large ${format} becomes a 1600 px JPEG and a 480 px thumbnail`, async () => {
      const image = await createImage(2400, 1200).toFormat(format).toBuffer();
      await device.uploadPhoto(session, image, `image/${format}`);
      expect(await readStoredMetadata()).toMatchObject({
        format: 'jpeg',
        width: 1600,
        height: 800,
      });
      expect(await readStoredMetadata('thumbnail')).toMatchObject({ width: 480, height: 240 });
    });
  }

  test('a small image is not enlarged', async () => {
    await device.uploadPhoto(session, await createJpeg(64, 48));
    expect(await readStoredMetadata()).toMatchObject({ width: 64, height: 48 });
  });

  test('the EXIF orientation is applied to the pixels', async () => {
    const redLeftHalf = createImage(40, 40, 'red').extend({ right: 40, background: 'blue' });
    await device.uploadPhoto(
      session,
      await redLeftHalf.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    const { body } = await device.downloadPhoto(session);
    expect((await readPixel(body, 20, 10)).red).toBeGreaterThan(240);
    expect((await readPixel(body, 20, 70)).blue).toBeGreaterThan(240);
  });

  test('location and other metadata are removed', async () => {
    const exif = { IFD0: { Model: 'Phone' }, IFD3: { GPSLatitude: '51/1 30/1 3230/100' } };
    await device.uploadPhoto(
      session,
      await createImage().withExif(exif).withIccProfile('p3').jpeg().toBuffer(),
    );
    const metadata = await readStoredMetadata();
    expect(metadata.exif).toBeUndefined();
    expect(metadata.icc).toBeUndefined();
  });

  test('transparency is flattened onto white', async () => {
    await device.uploadPhoto(
      session,
      await createImage(8, 8, '#0000').png().toBuffer(),
      'image/png',
    );
    const { body } = await device.downloadPhoto(session);
    expect(await readPixel(body, 4, 4)).toEqual({ red: 255, green: 255, blue: 255 });
  });
});

describe('invalid uploads', () => {
  const bodyFactories = {
    'an empty body': async () => Buffer.alloc(0),
    'plain text': async () => Buffer.from('not an image'),
    'a truncated JPEG': async () => (await createJpeg(1600, 1200)).subarray(0, 2000),
    'an SVG': async () =>
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
    'a GIF': () => createImage().gif().toBuffer(),
  };
  for (const [description, createBody] of Object.entries(bodyFactories)) {
    test(`${description} is an unsupported image`, async () => {
      expectApiError(await device.uploadPhoto(session, await createBody()), 'unsupported_image');
    });
  }

  test('another content type is an unsupported image', async () => {
    expectApiError(
      await device.uploadPhoto(session, await createJpeg(), 'image/heic'),
      'unsupported_image',
    );
  });

  test('a Content-Length above the limit is rejected before the body is sent', async () => {
    const request = sendHttpRequest(server.url + getPhotoPath(session), {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${device.token}`,
        'content-type': 'image/jpeg',
        'content-length': MAX_UPLOAD_BYTES + 1,
      },
    });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    expectApiError(
      { status: response.statusCode, body: await json(response) },
      'payload_too_large',
    );
    request.destroy();
  });

  test('a pixel count above the limit is rejected from the header alone', async () => {
    const jpeg = await createJpeg();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 7);
    expectApiError(await device.uploadPhoto(session, jpeg), 'payload_too_large');
  });

  test('a photo id that no record references is not found', async () => {
    expectApiError(await device.uploadPhoto({ ...session, photoId: randomUUID() }), 'not_found');
  });

  test('a session that is not synced is not found', async () => {
    expectApiError(await device.uploadPhoto({ ...session, sessionId: randomUUID() }), 'not_found');
  });
});

describe('storage', () => {
  test('the next pull reports the photo as stored', async () => {
    await device.uploadPhoto(session);
    expect((await device.syncChanges()).sessions[0].storedPhotoIds).toEqual([session.photoId]);
  });

  test('a repeated upload keeps the first image', async () => {
    await device.uploadPhoto(session, await createJpeg(64, 48));
    expect((await device.uploadPhoto(session, await createJpeg(32, 32))).status).toBe(204);
    expect((await readStoredMetadata()).width).toBe(64);
  });

  test('parallel uploads leave one image and one thumbnail', async () => {
    const responses = await runInParallel(5, () => device.uploadPhoto(session));
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(204));
    expect(await server.listObjectKeys(device.account.id)).toHaveLength(2);
  });

  test('a photo that is not uploaded is not found', async () => {
    expectApiError(await device.downloadPhoto(session), 'not_found');
  });

  test('a download is not cacheable', async () => {
    await device.uploadPhoto(session);
    const { headers } = await device.downloadPhoto(session);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toBe('private, no-store');
  });
});
