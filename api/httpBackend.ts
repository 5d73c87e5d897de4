import { create, isAxiosError } from 'axios';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ApiRequest, Backend, LocalFile } from './backend';

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

async function appendFile(form: FormData, { uri, name, mimeType }: LocalFile): Promise<void> {
  if (Platform.OS === 'web') return form.append('file', await (await fetch(uri)).blob(), name);
  const file = new File(uri);
  if (!file.exists) throw new Error(`${name} is no longer on this device.`);
  // React Native streams a part of this shape from disk.
  form.append('file', { uri: file.uri, name, type: mimeType } as unknown as Blob);
}

async function formOf({ file, fields }: NonNullable<ApiRequest['upload']>): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await appendFile(form, file);
  return form;
}

function flatten(params: object = {}): Record<string, string> {
  const entries = Object.entries(params).map(([name, value]) => [name, String(value ?? '')]);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

export function createHttpBackend(address: string): Backend {
  const http = create({
    baseURL: address,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  return {
    address,
    async send({ method, path, params, body, upload, timeoutMs, signal }, headers) {
      const payload = upload ? await formOf(upload) : body;
      try {
        const { status, data } = await http.request({
          method,
          url: path,
          params: flatten(params),
          data: payload,
          headers: upload ? { ...headers, 'Content-Type': 'multipart/form-data' } : headers,
          signal,
          timeout: timeoutMs ?? (upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
          onUploadProgress:
            upload?.onProgress && (({ progress = 0 }) => upload.onProgress?.(progress)),
        });
        return { status, data };
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        return { status: null, cause: error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
      }
    },
  };
}
