import { getDocumentAsync } from 'expo-document-picker';
import { StyleSheet } from 'react-native';

import { DropBox } from '@/components/photos/DropBox';
import { useFileDrop, type PickedFile } from '@/components/photos/useFileDrop';
import { Button, type IconName } from '@/components/ui';

const ANY_TYPE = 'application/octet-stream';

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
