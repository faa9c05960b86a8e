import type { FileCache } from '../device';

const KEY_PREFIX = '/downloads/';

function openCache(): Promise<Cache> {
  return caches.open('downloads');
}

export function createBrowserFileCache(): FileCache {
  // The blobs are backed by disk, so one object URL per file can stay alive.
  const objectUrls = new Map<string, string>();
  return {
    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map((request) => new URL(request.url).pathname.slice(KEY_PREFIX.length));
    },
    async downloadFile(url, fileName) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
      await (await openCache()).put(KEY_PREFIX + fileName, response);
    },
    async getFileUri(fileName) {
      const response = await (await openCache()).match(KEY_PREFIX + fileName);
      if (!response) throw new Error(`File ${fileName} is not in the cache`);
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(await response.blob());
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    async deleteFile(fileName) {
      await (await openCache()).delete(KEY_PREFIX + fileName);
    },
  };
}
