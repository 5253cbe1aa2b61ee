import { randomBytes } from 'node:crypto';

import { getDefaultPaperName, type PrintSettings } from '@/features/print/print-settings';
import { createGuidePdf } from '@/features/print/print.service';
import * as printedPhotoService from '@/features/print/printed-photo.service';
import { getStatePhotos } from '@/features/states/state.repository';
import { resolveDocumentUri } from '@/platform/file-locations';
import { canvasKit, decodeImageBytes, encodeAndDeleteImage } from '@tests/support/canvas-kit';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createMark, createProject, type ProjectOptions } from '@tests/support/factories';

const RGBA_FORMAT = {
  colorType: canvasKit.ColorType.RGBA_8888,
  alphaType: canvasKit.AlphaType.Opaque,
  colorSpace: canvasKit.ColorSpace.SRGB
};

function createFixture(options: ProjectOptions = { states: 1 }) {
  const services = createTestAppServices();
  const project = createProject(services, options);
  const photos = getStatePhotos(services.store.database, project.states[0].id);
  const photoUri = resolveDocumentUri(services.files, photos.primary!.path);

  async function printGuide(settings: Partial<PrintSettings> = {}) {
    const range = { firstStep: 1, lastStep: project.states.length };
    await createGuidePdf(services, project, {
      order: 'reverse',
      paperName: 'A4',
      ...range,
      ...settings
    });
    return services.printing.documents[0].html;
  }

  return { services, project, photos, photoUri, printGuide };
}

function findImages(html: string) {
  return [...html.matchAll(/base64,([^"]+)/g)].map(match => match[1]);
}

afterEach(() => jest.restoreAllMocks());

it('has a cover, the parts list, the steps and the parts sheet, in that order', async () => {
  const { printGuide } = createFixture({ states: [{ parts: [{ name: 'Lid' }] }] });

  expect(await printGuide()).toMatch(
    /Desk radio<\/h1>.*Parts list.*Lid.*Step 1 of 1.*Put back.*Lid.*Parts sheet.*Lid/s
  );
});

it('escapes markup in every text of the user', async () => {
  const text = '<b>"x"</b>';
  const state = { changeNote: text, containerLabel: text, parts: [{ name: text, note: text }] };

  const html = await createFixture({
    title: text,
    description: text,
    states: [state]
  }).printGuide();

  expect(html).not.toContain('<b>');
  expect(html).toContain('&lt;b&gt;&quot;x&quot;&lt;/b&gt;');
});

it('writes text outside ASCII as character references', async () => {
  const html = await createFixture({ title: 'ね🔩', states: 1 }).printGuide();

  expect(html).toContain('&#12397;&#128297;');
  expect(Buffer.byteLength(html)).toBe(html.length);
});

it('references nothing outside itself', async () => {
  const html = await createFixture({ states: [{ slots: ['tray'] }] }).printGuide();

  expect(findImages(html)).toHaveLength(3);
  expect(html).not.toMatch(/src="(?!data:)|href=|url\(|@import|<script/);
});

it('draws the markup into the printed photo', async () => {
  const photoSize = { width: 400, height: 400 };
  const { services, photos, printGuide } = createFixture({ states: [{ photoSize }] });
  createMark(services, photos.primary!.id, { color: 'red', x1: 0.55, y1: 0.8, x2: 0.95, y2: 0.8 });

  const image = decodeImageBytes(Buffer.from(findImages(await printGuide())[1], 'base64'));

  // Without the arrow, this corner of the test image is white.
  const [red, green] = image.readPixels(280, 320, { width: 1, height: 1, ...RGBA_FORMAT })!;
  expect(red - green).toBeGreaterThan(100);
});

it('names the photo of a linked pin that is not on the primary photo', async () => {
  const { services, project, photos, printGuide } = createFixture({
    states: [{ slots: ['detail1'], parts: [{ name: 'Screw' }] }]
  });
  createMark(services, photos.detail1!.id, { pinNumber: 1, partId: project.states[0].parts[0].id });

  expect(await printGuide()).toContain('Detail 1:');
});

it('shrinks an incompressible photo until it fits the size limit', async () => {
  const { services, photoUri, printGuide } = createFixture();
  const format = { width: 1000, height: 1000, ...RGBA_FORMAT };
  const noise = canvasKit.MakeImage(format, randomBytes(4_000_000), 4000)!;
  services.storage.writeFile(photoUri, encodeAndDeleteImage(noise, 'jpeg'));

  const [, stepImage] = findImages(await printGuide());

  expect(stepImage.length).toBeLessThanOrEqual(150_000);
});

it('keeps the text and photos of a long guide within 15 MB', async () => {
  const state = { changeNote: '螺'.repeat(10_000), slots: ['detail1', 'detail2', 'tray'] };
  const { printGuide } = createFixture({ states: Array(50).fill(state) });
  jest
    .spyOn(printedPhotoService, 'renderPrintedPhoto')
    .mockImplementation(async (_services, _photo, limits) => 'A'.repeat(limits.maxBase64Length));

  const html = await printGuide();

  expect(html.length).toBeLessThanOrEqual(15_000_000);
});

it('prints nothing when the text alone exceeds 15 MB', async () => {
  const parts = Array(200).fill({ note: '螺'.repeat(10_000) });
  const { printGuide } = createFixture({ states: [{ parts }] });

  await expect(printGuide()).rejects.toThrow('leaves no space');
});

it('prints a placeholder for a missing photo', async () => {
  const { services, photoUri, printGuide } = createFixture();
  services.storage.removeFile(photoUri);

  expect(await printGuide()).toContain('This photo is missing or damaged');
});

it('prints a tray photo whose thumbnail is missing', async () => {
  const { services, photos, printGuide } = createFixture({ states: [{ slots: ['tray'] }] });
  services.storage.removeFile(resolveDocumentUri(services.files, photos.tray!.thumbnailPath));

  expect(findImages(await printGuide())).toHaveLength(3);
});

it('keeps the PDF of each range of steps under its own name', async () => {
  const { services, printGuide } = createFixture({ states: 4 });

  await printGuide({ firstStep: 1, lastStep: 2 });
  await printGuide({ firstStep: 3, lastStep: 4 });

  expect(services.storage.listCachePaths().map(decodeURIComponent)).toEqual([
    'exports/Steps 1-2 of Desk radio.pdf',
    'exports/Steps 3-4 of Desk radio.pdf'
  ]);
});

it('leaves only the PDF in the cache and no bitmap in memory', async () => {
  const { services, printGuide } = createFixture();

  await printGuide();

  expect(services.storage.listCachePaths()).toEqual(['exports/Desk%20radio.pdf']);
  expect(services.images.unreleasedCount).toBe(0);
});

it.each([
  ['en-US', 'Letter'],
  ['en-GB', 'A4']
])('defaults the locale %s to %s paper', (locale, paperName) => {
  expect(getDefaultPaperName(locale)).toBe(paperName);
});
