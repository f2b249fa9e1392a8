// biome-ignore lint/suspicious/noExplicitAny: tests read answers without declaring their shapes
type Json = any;

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, the bytes of any other content, or undefined. */
  body: Json;
}

export type TestClient = ReturnType<typeof createClient>;

/** Paths are whole (`/api/…`). A Uint8Array body is sent as it is, and any other as JSON. */
export function createClient(baseUrl: string, defaultHeaders: Record<string, string> = {}) {
  async function request(method: string, path: string, body?: unknown, headers = {}): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...defaultHeaders, ...headers },
      body: isJson ? JSON.stringify(body) : (body as Json),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const content = bytes.length > 0 ? bytes : undefined;
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: content && answersJson ? JSON.parse(content.toString()) : content,
    };
  }

  /** Gives the body of a success. Anything else throws an error that has the answer's `status`, `code` and `fields`. */
  const succeeding =
    (method: string) =>
    async (path: string, body?: unknown): Promise<Json> => {
      const answer = await request(method, path, body);
      if (answer.status < 300) return answer.body;
      const { message, ...details } = answer.body?.error ?? {};
      const error = new Error(`${method} ${path} answered ${answer.status}: ${message} ${JSON.stringify(details)}`);
      throw Object.assign(error, details, { status: answer.status });
    };

  return {
    headers: defaultHeaders,
    request,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
