import { runInThisContext } from 'node:vm';

import { phone, platform } from '../phone';
import { currentRun, listen, nativeCall, nativeCalls } from './appProcess';

/** jest-expo has replaced the tests' own global. */
export const nodeFetch = runInThisContext('fetch');

function networkState() {
  const { type } = phone.network;
  return { type, isConnected: type === 'unknown' ? null : type !== 'none', details: null };
}

/** NetInfo's native half. It reports no reachability, like iOS, so NetInfo would probe for it unless told not to. */
export function createNetInfo() {
  return {
    configure() {},
    ...nativeCalls({ getCurrentState: networkState }),
    eventEmitter: { addListener: (_event, listener) => listen('network', () => listener(networkState())) },
  };
}

/** Android resolves with as much of a body as arrived. */
async function readWhatArrives({ body }: Response) {
  const chunks = [];
  try {
    for await (const chunk of body) chunks.push(chunk);
  } catch {}
  return new Uint8Array(Buffer.concat(chunks)).buffer;
}

/** The `fetch` and `FormData` of a phone: Expo's own multipart encoding and errors, sent by Node to loopback only. */
export function installFetch() {
  const { convertFormDataAsync } = jest.requireActual('expo/src/winter/fetch/convertFormData');
  const { FetchError } = jest.requireActual('expo/src/winter/fetch/FetchErrors');
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  globalThis.FormData = installFormDataPatch(jest.requireActual('react-native/Libraries/Network/FormData').default);

  async function send(url, init, run) {
    const { method = 'GET', signal } = init;
    phone.network.requests.push({ method, url });
    const headers = new Headers(init.headers);
    let { body } = init;
    if (body instanceof FormData) {
      const multipart = await convertFormDataAsync(body);
      headers.set('Content-Type', `multipart/form-data; boundary=${multipart.boundary}`);
      body = multipart.body;
    }
    const reachable = phone.network.type !== 'none' && new URL(url).hostname === '127.0.0.1';
    if (!reachable) throw new FetchError('The Internet connection appears to be offline.');
    const request = new AbortController();
    for (const each of [run, signal]) each?.addEventListener('abort', () => request.abort());
    if (signal?.aborted) request.abort();
    const reply = await nodeFetch(url, { ...init, headers, body, signal: request.signal }).catch((error) => {
      throw new FetchError(error.message);
    });
    return platform === 'android' ? Object.assign(reply, { arrayBuffer: () => readWhatArrives(reply) }) : reply;
  }

  globalThis.fetch = (url, init = {}) => nativeCall(send)(url, init, currentRun());
}
