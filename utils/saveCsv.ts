import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** A download in a browser, and the share sheet on a phone. */
export async function saveCsv(fileName: string, csv: string): Promise<void> {
  // Reading a reply as text drops its byte-order mark, which Excel needs to see UTF-8.
  const content = csv.replace(/^\uFEFF?/, '\uFEFF');
  if (Platform.OS === 'web') {
    const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return URL.revokeObjectURL(href);
  }
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
