import { AxiosError } from 'axios';

const handlers = new Map();

/** Every request of the current test, as `{ method, url, params, body }`. */
export const requests = [];

/**
 * Answers requests such as "GET /folders/1". `response` is the body, or a function of the request
 * that returns it or throws. A request without a handler fails as if the server were unreachable.
 */
export function mockRequest(methodAndUrl, response) {
  handlers.set(methodAndUrl, typeof response === 'function' ? response : () => response);
}

export const createRefusal = (status, code, message = code) =>
  Object.assign(new AxiosError(message), { response: { status, data: { code, message } } });

export function mockRefusal(methodAndUrl, status, code, message) {
  mockRequest(methodAndUrl, () => {
    throw createRefusal(status, code, message);
  });
}

export const findRequests = (methodAndUrl) =>
  requests.filter(({ method, url }) => `${method} ${url}` === methodAndUrl);

export function resetMockServer() {
  handlers.clear();
  requests.length = 0;
}

/** The axios adapter. */
export async function handleRequest(config) {
  const { url, params, data } = config;
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  const request = { method: config.method.toUpperCase(), url, params, body };
  requests.push(request);
  try {
    const handler = handlers.get(`${request.method} ${url}`);
    if (!handler) throw new AxiosError('Network Error', 'ERR_NETWORK');
    return { config, data: await handler(request), headers: {}, status: 200 };
  } catch (error) {
    throw Object.assign(error, { config });
  }
}
