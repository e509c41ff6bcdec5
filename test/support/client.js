const METHODS = ['get', 'post', 'patch', 'delete'];

const eachMethod = (call) =>
  Object.fromEntries(METHODS.map((method) => [method, (...args) => call(method.toUpperCase(), ...args)]));

/**
 * An API client over `transport({method, path, headers, payload}) → {status, headers, text}`.
 * `client.post(path, body, headers)` answers `{status, headers, body}`; `client.ok.post` answers the body or throws.
 */
export function createClient(transport, { token, user } = {}) {
  async function call(method, path, body, extraHeaders) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    const { text, ...answer } = await transport({
      method,
      path,
      headers,
      payload: isJson ? JSON.stringify(body) : body,
    });
    return { ...answer, body: answer.headers['content-type']?.includes('json') ? JSON.parse(text) : text };
  }

  async function expectSuccess(method, path, ...rest) {
    const { status, body } = await call(method, path, ...rest);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { token, user, call, ...eachMethod(call), ok: eachMethod(expectSuccess) };
}

/** A transport to the server at `url`. */
export const overHttp =
  (url) =>
  async ({ method, path, headers, payload }) => {
    const response = await fetch(url + path, { method, headers, body: payload, redirect: 'manual' });
    return { status: response.status, headers: Object.fromEntries(response.headers), text: await response.text() };
  };

let phonesGiven = 0;

/** A Tanzanian number that this process has not given out before, and that no generated guest has. */
export const newPhone = () => `+255688${String((phonesGiven += 1)).padStart(6, '0')}`;

/** Signs in through the API → a client with `token` and `user`. `codeFor(phone)` reads the SMS, where one is sent. */
export async function signInOver(transport, { phone = newPhone(), name = 'Neema Host', codeFor = () => '123456' }) {
  const stranger = createClient(transport);
  await stranger.ok.post('/auth/code', { phone });
  const { token } = await stranger.ok.post('/auth/verify', { phone, code: await codeFor(phone) });
  const user = await createClient(transport, { token }).ok.patch('/me', { displayName: name });
  return createClient(transport, { token, user });
}
