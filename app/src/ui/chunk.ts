import { useEffect, useState } from 'react';
import { create } from 'zustand';

/**
 * Returns a hook that loads a chunk of the web app, and returns undefined until it has. Unlike with `lazy`, a failed
 * load is repeated when the error boundary retries, and a loaded chunk is shown without Suspense's minimum delay.
 */
export function createChunkHook<Chunk>(importChunk: () => Promise<Chunk>): () => Chunk | undefined {
  const useLoaded = create<{ chunk?: Chunk }>(() => ({}));
  const storeChunk = (chunk: Chunk): void => useLoaded.setState({ chunk });
  return function useChunk() {
    const { chunk } = useLoaded();
    const [error, setError] = useState<Error>();
    useEffect(() => {
      if (!chunk) importChunk().then(storeChunk, setError);
    }, [chunk]);
    if (error) throw error;
    return chunk;
  };
}
