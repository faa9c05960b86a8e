import type { MediaEntry } from '@workout/catalog/media-manifest';
import { updateMedia } from '../media/update-media';

export interface RenderRequest {
  id: string;
  currentEntry?: MediaEntry;
}

/** Has neither field if the media were up to date. */
export interface RenderResponse {
  entry?: MediaEntry;
  error?: string;
}

function sendResponse(response: RenderResponse): void {
  process.send?.(response);
}

process.on('message', ({ id, currentEntry }: RenderRequest) => {
  updateMedia(id, currentEntry).then(
    (entry) => sendResponse({ entry }),
    (error: unknown) => sendResponse({ error: String(error) }),
  );
});
