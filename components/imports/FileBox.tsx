import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';

import type { LocalFile } from '@/api/backend';
import { DropBox } from '@/components/photos/DropBox';
import { Button, type IconName } from '@/components/ui';

export interface PickedFile extends LocalFile {
  size: number;
}

const ANY_TYPE = 'application/octet-stream';

/** In a browser, lets files be dropped on a view. */
function useFileDrop(onDropped: (files: PickedFile[]) => void) {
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

interface FileBoxProps {
  title: string;
  help: string;
  icon: IconName;
  action: string;
  types: string[];
  multiple?: boolean;
  onPicked(files: PickedFile[]): void;
}

/** Picks through the system's files, since a phone's gallery gives photos new names. */
export function FileBox({ action, types, multiple, onPicked, ...box }: FileBoxProps) {
  const { target, isOver } = useFileDrop(onPicked);

  async function pick() {
    const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
    if (assets)
      onPicked(
        assets.map(({ uri, name, size = 0, mimeType }) => ({
          uri,
          name,
          size,
          mimeType: mimeType || ANY_TYPE,
        })),
      );
  }

  return (
    <DropBox ref={target} active={isOver} {...box}>
      <Button
        needsConnection
        icon="folder-open-outline"
        label={action}
        onPress={pick}
        style={styles.action}
      />
    </DropBox>
  );
}

const styles = StyleSheet.create({ action: { width: '100%', maxWidth: 280 } });
