import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { provisionCollars } from '@roamwell/api/services/devices/collars';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import QRCode from 'qrcode';
import sharp from 'sharp';

import { createDog } from '../support/records';
import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const VIDEO_PATH = join(tmpdir(), `roamwell-camera-${process.pid}.y4m`);
const [WIDTH_PX, HEIGHT_PX] = [640, 480];

/** Writes a one-frame YUV 4:2:0 video, which Chromium reads when the camera opens. */
async function writeQrVideo(payload: string) {
  const luma = await sharp(await QRCode.toBuffer(payload, { scale: 10 }))
    .resize(WIDTH_PX, HEIGHT_PX, { fit: 'contain', background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = Buffer.from(
    `YUV4MPEG2 W${WIDTH_PX} H${HEIGHT_PX} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
  );
  await writeFile(VIDEO_PATH, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
}

const { executablePath, args } = getLaunchOptions();
test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath,
    args: [
      ...args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});
test.afterEach(() => rm(VIDEO_PATH, { force: true }));

test('scanning a QR code pairs the collar, with no request to another host', async ({
  page,
  server,
  owner,
}) => {
  const { id } = await createDog(owner);
  const [collar] = await provisionCollars(server.context, 1);
  await writeQrVideo(collar.qrPayload);

  await openApp(page, owner, `/dogs/${id}/pair`);
  await page.getByRole('button', { name: 'Scan QR code' }).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  expect(await owner.call(dogEndpoints.getDog, { params: { id } })).toMatchObject({
    collarId: collar.id,
  });
});
