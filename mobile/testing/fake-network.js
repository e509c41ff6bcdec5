import { http } from '@/lib/remote/api';

/** Answers the API client's requests with `answer(config)` → `{status, data}`. A throw is a failed connection. */
export function answerWith(answer) {
  const adapter = jest.fn(async (config) => ({ headers: {}, config, ...(await answer(config)) }));
  http.defaults.adapter = adapter;
  return adapter;
}

export const cutNetwork = () => answerWith(() => Promise.reject(new Error('Network Error')));
