import { create, isCancel } from 'axios';
import { getI18n } from 'react-i18next';
import { SERVER_URL } from '@/config/server';
import '@/lib/language/translators';
import { noteAnswer, noteSilence } from './online';
import { endSession, useSession } from '@/lib/account/session';

const TIMEOUT_MS = 20_000;
const UNREACHABLE = { code: 'unreachable', message: 'common.unreachable' };

/**
 * Why a request failed. `refused` is true when Karibu itself said no, with its `status`, `code`, `field` and `body`.
 * It is false for no network, a time-out, or a page from a proxy or a Wi-Fi portal: the request may have arrived.
 */
class ApiError extends Error {
  constructor(refusal) {
    const { code, message, field } = refusal?.data ?? UNREACHABLE;
    super(message);
    Object.assign(this, { refused: Boolean(refusal), status: refusal?.status, code, field, body: refusal?.data });
  }
}

export const http = create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS, validateStatus: null });

const isSuccess = ({ status, data }) => status === 204 || status === 304 || (status < 300 && typeof data === 'object');
const isRefusal = ({ status, data }) =>
  status >= 400 && typeof data?.code === 'string' && typeof data.message === 'string';

/** Sends an axios `config` → the response, or throws an `ApiError`. */
export async function request(config) {
  const { token } = useSession.getState();
  const startedAt = Date.now();
  const headers = {
    'Accept-Language': getI18n().language,
    ...(token && { Authorization: `Bearer ${token}` }),
    ...config.headers,
  };
  const response = await http.request({ ...config, headers }).catch((error) => {
    if (isCancel(error)) throw error;
  });

  if (!response || !(isSuccess(response) || isRefusal(response))) {
    noteSilence(startedAt);
    throw new ApiError();
  }
  noteAnswer();
  if (isSuccess(response)) return response;

  // A late refusal of an old token must not end the session that followed it.
  if (response.status === 401 && token && token === useSession.getState().token) await endSession({ expired: true });
  throw new ApiError(response);
}

/** A GET of a file of this media `type` → its bytes. `config` is axios's. */
export async function download(url, type, config) {
  function transformResponse(bytes, headers) {
    const given = headers['content-type'] ?? '';
    if (given.startsWith('application/json')) return JSON.parse(new TextDecoder().decode(bytes));
    return given === type ? bytes : undefined;
  }
  return (await request({ ...config, url, responseType: 'arraybuffer', transformResponse })).data;
}

/** The same as `api`, with `headers` on every call. */
export function apiWith(headers) {
  const call = async (method, url, data, config) =>
    (await request({ ...config, method, url, data, headers: { ...headers, ...config?.headers } })).data;
  return {
    get: (url, config) => call('get', url, undefined, config),
    post: (url, data = {}, config) => call('post', url, data, config),
    patch: (url, data, config) => call('patch', url, data, config),
    delete: (url, config) => call('delete', url, undefined, config),
  };
}

/** Each call answers the body, or throws an `ApiError`. `config` is axios's: `params`, `headers`, `timeout`, `signal`. */
export const api = apiWith({});
