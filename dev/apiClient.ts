/** A caller of the HTTP API, for tests and benchmarks. */
export function apiClient(url: string, token?: string) {
  /** Never throws on a refusal. `body` is parsed when the reply is JSON, and text otherwise. */
  async function send(
    method: string,
    path: string,
    payload?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const text = await reply.text();
    const body = reply.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
    return { status: reply.status, headers: reply.headers, body };
  }

  const expectingSuccess = (method: string) => async (path: string, payload?: unknown) => {
    const { status, body } = await send(method, path, payload);
    if (status >= 400)
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  return {
    send,
    get: expectingSuccess('GET'),
    post: expectingSuccess('POST'),
    put: expectingSuccess('PUT'),
    patch: expectingSuccess('PATCH'),
    delete: expectingSuccess('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;

export function fileForm(
  fields: Record<string, string>,
  bytes: Uint8Array | string,
  fileName: string,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), fileName);
  return form;
}
