import type { ExportedFile } from '../device';

// A browser does not report when it has finished reading the file.
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function saveFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const href = URL.createObjectURL(await new Response(content, { headers: { 'Content-Type': mimeType } }).blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}
