import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, type View } from 'react-native';

import type { LocalFile } from '@/api/backend';

export interface PickedFile extends LocalFile {
  size: number;
}

/** In a browser, lets files be dropped on a view. */
export function useFileDrop(onDropped: (files: PickedFile[]) => void) {
  const target = useRef<View>(null);
  const [isOver, setIsOver] = useState(false);
  const hand = useEffectEvent(onDropped);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = target.current as unknown as HTMLElement;
    const listening = new AbortController();
    function hear(event: DragEvent) {
      event.preventDefault();
      setIsOver(event.type === 'dragover');
      const files = event.type === 'drop' ? [...(event.dataTransfer?.files ?? [])] : [];
      if (files.length === 0) return;
      hand(
        files.map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          size: file.size,
          mimeType: file.type,
        })),
      );
    }
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      element.addEventListener(type, hear, { signal: listening.signal });
    return () => listening.abort();
  }, []);

  return { target, isOver };
}
