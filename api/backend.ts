/** A file on this device. In a browser, `uri` is a blob: or data: address. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Arrays are sent as comma lists. Empty values are left out. */
  params?: object;
  body?: object;
  upload?: { file: LocalFile; fields: Record<string, string>; onProgress?(fraction: number): void };
  /** For the few calls that may rightly outlast the usual 10 seconds. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type Reply =
  { status: number; data: unknown } | { status: null; cause: 'timeout' | 'unreachable' };

export interface Backend {
  address: string;
  send(request: ApiRequest, headers: Record<string, string>): Promise<Reply>;
}
