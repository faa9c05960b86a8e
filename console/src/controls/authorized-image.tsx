import { useQuery } from '@tanstack/react-query';
import type { ImageSize } from '@workout/core/model/image';
import { useState, type ReactNode } from 'react';
import { readToken } from '../api';

/** An <img> cannot send a header, and a token must never be in a URL. */
async function fetchDataUrl(url: string): Promise<string> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${readToken()}` }, cache: 'no-store' });
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  return new Promise((resolve) => reader.addEventListener('load', () => resolve(reader.result as string)));
}

export function AuthorizedImage({ url, size, alt }: { url: string; size: ImageSize; alt: string }): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { data } = useQuery({
    queryKey: [url, size],
    queryFn: () => fetchDataUrl(`${url}?size=${size}`),
    staleTime: 'static',
  });
  return (
    <button className={`image ${size}`} aria-pressed={isEnlarged} onClick={() => setIsEnlarged(!isEnlarged)}>
      <img src={data} alt={alt} />
    </button>
  );
}
