// Serves the origin private file system under STORAGE_PATH, so that <img> and <video> load stored
// files by URI. It also writes the database, because a worker outlives a page that reloads.
const STORAGE_PATH = '/storage/';

let pendingWrite = Promise.resolve();

async function writeRootFile(fileName, bytes) {
  const rootDirectory = await navigator.storage.getDirectory();
  const fileHandle = await rootDirectory.getFileHandle(fileName, { create: true });
  await new Blob([bytes]).stream().pipeTo(await fileHandle.createWritable());
}

async function readFile(pathname) {
  const segments = pathname.slice(STORAGE_PATH.length).split('/').map(decodeURIComponent);
  const fileName = segments.pop();
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) {
    directory = await directory.getDirectoryHandle(segment);
  }
  return (await directory.getFileHandle(fileName)).getFile();
}

function createFileResponse(file, rangeHeader) {
  const range = rangeHeader?.match(/^bytes=(\d+)-(\d*)$/);
  if (!range) {
    return new Response(file);
  }
  const start = Number(range[1]);
  const body = file.slice(start, range[2] ? Number(range[2]) + 1 : file.size, file.type);
  return new Response(body, {
    status: 206,
    headers: {
      'Accept-Ranges': 'bytes',
      'Content-Length': body.size,
      'Content-Range': `bytes ${start}-${start + body.size - 1}/${file.size}`
    }
  });
}

async function serveFile(pathname, rangeHeader) {
  await pendingWrite;
  try {
    return createFileResponse(await readFile(pathname), rangeHeader);
  } catch (error) {
    return new Response(null, { status: error.name === 'NotFoundError' ? 404 : 500 });
  }
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', event => {
  if (event.data.type === 'claim') {
    event.waitUntil(self.clients.claim());
    return;
  }
  const { fileName, bytes } = event.data;
  pendingWrite = pendingWrite.then(() => writeRootFile(fileName, bytes)).catch(console.error);
  event.waitUntil(pendingWrite);
});

self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(STORAGE_PATH)) {
    event.respondWith(serveFile(pathname, event.request.headers.get('Range')));
  }
});
