import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportedFile } from '../device';

/** The file stays in the cache, because on Android the receiving app can read it after the sheet has closed. */
export async function saveFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  if (typeof content === 'string') file.write(content);
  else await content.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType });
}
