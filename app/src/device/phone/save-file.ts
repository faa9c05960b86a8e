import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportedFile } from '../device';

/** The file stays until the next export, because on Android the receiving app reads it after the sheet has closed. */
export async function saveFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'export');
  if (directory.exists) directory.delete();
  const file = new File(directory, name);
  file.create({ intermediates: true });
  if (typeof content === 'string') file.write(content);
  else await content.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType });
}
