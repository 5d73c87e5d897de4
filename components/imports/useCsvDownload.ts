import { useState } from 'react';

import { asFailure } from '@/api/failure';
import { saveCsv } from '@/utils/saveCsv';
import { toast } from '@/utils/toast';

export function useCsvDownload(fileName: string, fetchCsv: () => Promise<string>) {
  const [downloading, setDownloading] = useState(false);

  async function download() {
    setDownloading(true);
    try {
      await saveCsv(fileName, await fetchCsv());
    } catch (error) {
      toast(asFailure(error).message, 'error');
    }
    setDownloading(false);
  }

  return { download, downloading };
}
