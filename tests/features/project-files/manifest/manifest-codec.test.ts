import { get, set } from 'es-toolkit/compat';
import { randomUUID } from 'node:crypto';

import {
  createProjectFile,
  editArchive,
  editManifest,
  expectImportRejection,
  importProjectContent,
  readManifestJson
} from '../project-file-fixtures';

let fileBytes: Uint8Array;

beforeAll(async () => {
  fileBytes = await createProjectFile();
});

/** An undefined value removes its field. */
function setFields(valuesByPath: Record<string, unknown>) {
  return editManifest(fileBytes, manifest =>
    Object.entries(valuesByPath).forEach(([path, value]) => set(manifest, path, value))
  );
}

function replaceManifest(text: string, encoding: BufferEncoding = 'utf8') {
  const content = new Uint8Array(Buffer.from(text, encoding));

  return editArchive(fileBytes, entries => (entries['manifest.json'] = content));
}

describe('rejection', () => {
  it('rejects a manifest that is not JSON', () =>
    expectImportRejection(replaceManifest('{"formatVersion": 1,'), 'manifest-syntax'));

  it('rejects Latin-1 text instead of misreading it', async () => {
    const text = JSON.stringify(readManifestJson(setFields({ 'project.title': 'Café radio' })));

    await expectImportRejection(replaceManifest(text, 'latin1'), 'manifest-syntax');
  });

  it('stops at the first of a million invalid rows', async () => {
    const bytes = setFields({ markup: Array(1_000_000).fill({}) });

    await expectImportRejection(bytes, 'manifest-schema', { fieldPath: 'markup[0].id' });
  });

  it('checks the version before the schema', () =>
    expectImportRejection(replaceManifest('{"formatVersion": 2}'), 'unsupported-version'));

  it.each([
    ['formatVersion', 'is absent', undefined],
    ['project.title', 'is blank', '  '],
    ['project.title', 'has 81 characters', 'a'.repeat(81)],
    ['project.description', 'has 10,001 characters', 'a'.repeat(10_001)],
    ['project.direction', 'is unknown', 'sideways'],
    ['project.createdAt', 'is not a real date', '2027-02-30T10:00:00Z'],
    ['project.coverPhotoId', 'names no photo', randomUUID()],
    ['states[0].id', 'is not a UUID', '1'],
    ['states[1].position', 'is repeated', 0],
    ['states[1].position', 'leaves a gap', 2],
    ['states[0].containerLabel', 'has 31 characters', 'a'.repeat(31)],
    ['states[0].detailPhotoIds', 'has three ids', [randomUUID(), randomUUID(), randomUUID()]],
    ['parts[0].name', 'has 61 characters', 'a'.repeat(61)],
    ['parts[0].quantity', 'is 0', 0],
    ['parts[0].quantity', 'is 1,000', 1000],
    ['parts[0].stateId', 'names no state', randomUUID()],
    ['markup[0].x1', 'is outside the photo', 1.01],
    ['markup[0].color', 'is unknown', 'purple'],
    ['markup[0].photoId', 'names no photo', randomUUID()],
    ['markup[0].partId', 'names no part', randomUUID()],
    ['photos[0].path', 'leaves its directory', 'photos/../a.jpg'],
    ['photos[0].sha256', 'is too short', 'abc'],
    ['guideRun.completedStateIds', 'names no state', [randomUUID()]],
    ['guideRun.checkedPartIds', 'names no part', [randomUUID()]]
  ])('names %s when it %s', (fieldPath, _, value) =>
    expectImportRejection(setFields({ [fieldPath]: value }), 'manifest-schema', { fieldPath })
  );

  it.each([
    ['two states with one id', 'states[1].id', 'states[0].id'],
    ['two parts with one id', 'parts[1].id', 'parts[0].id'],
    ['two marks with one id', 'markup[1].id', 'markup[0].id'],
    ['two photos with one path', 'photos[1].path', 'photos[0].path'],
    ['a photo in two slots', 'states[1].trayPhotoId', 'states[0].trayPhotoId'],
    ['a photo in no slot', 'states[0].trayPhotoId', 'states[1].trayPhotoId'],
    ["a pin linked to another state's part", 'markup[0].partId', 'parts[2].id']
  ])('rejects %s', async (_, targetPath, sourcePath) => {
    const bytes = setFields({ [targetPath]: get(readManifestJson(fileBytes), sourcePath) });

    await expectImportRejection(bytes, 'manifest-schema');
  });
});

describe('normalization', () => {
  it('reads a manifest saved with a byte order mark and CRLF line endings', async () => {
    const text = JSON.stringify(readManifestJson(fileBytes), null, 2).replaceAll('\n', '\r\n');

    const content = await importProjectContent(replaceManifest(`\ufeff${text}`));

    expect(content).toEqual(await importProjectContent(fileBytes));
  });

  it.each([
    ['unknown fields', { generator: 'other', 'states[0].sourceVideoId': randomUUID() }],
    ['absent optional fields', { 'states[1].trayPhotoId': undefined, 'parts[1].note': undefined }],
    ['blank optional text', { 'states[1].containerLabel': '', 'parts[1].note': ' \n' }],
    ['surrounding whitespace', { 'project.title': ' Desk radio ' }],
    ['absent pin numbers', { 'markup[0].pinNumber': undefined, 'markup[1].pinNumber': null }],
    ['gaps in pin numbers', { 'markup[0].pinNumber': 3, 'markup[1].pinNumber': 7 }],
    ['a pin number on a circle', { 'markup[2].pinNumber': 3 }]
  ])('imports the same project despite %s', async (_, valuesByPath) => {
    expect(await importProjectContent(setFields(valuesByPath))).toEqual(
      await importProjectContent(fileBytes)
    );
  });

  it('removes a part link from a mark that is not a pin', async () => {
    const partId = readManifestJson(fileBytes).parts[0].id;

    const { states } = await importProjectContent(setFields({ 'markup[2].partId': partId }));

    expect(states[0].primary.marks[2]).toMatchObject({ kind: 'circle', partIndex: -1 });
  });

  it('counts a repeated completed state once', async () => {
    const stateId = readManifestJson(fileBytes).states[1].id;

    const { states } = await importProjectContent(
      setFields({ 'guideRun.completedStateIds': [stateId, stateId.toUpperCase()] })
    );

    expect(states.map(state => state.isCompleted)).toEqual([false, true]);
  });

  it('reads a run count of 0 as the first run', async () => {
    const { run } = await importProjectContent(setFields({ 'guideRun.runCount': 0 }));

    expect(run?.runCount).toBe(1);
  });

  it.each(['2027-01-09T12:00:00.000000+02:00', '2027-01-09T12:00:00+0200', '2027-01-09 10:00Z'])(
    'reads the time %s',
    async time => {
      const bytes = setFields({ 'project.createdAt': time });

      const { createdAt } = await importProjectContent(bytes);

      expect(createdAt.toISOString()).toBe('2027-01-09T10:00:00.000Z');
    }
  );

  it('replaces the characters that SQLite cannot store', async () => {
    const { title } = await importProjectContent(setFields({ 'project.title': '\0Radio\ud83d' }));

    expect(title).toBe('\ufffdRadio\ufffd');
  });
});
