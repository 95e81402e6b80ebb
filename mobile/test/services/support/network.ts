import type { TestRequest, TestServer } from './server';

/** What becomes of a request. `deliver` hands it to the server and resolves to the real reply. */
export type Fate = (deliver: () => Promise<Response>, request: TestRequest) => Promise<Response>;

const never = () => new Promise<Response>(() => undefined);
const noRoute = () => Promise.reject(new TypeError('Network request failed'));

export const fates = {
  delivered: ((deliver) => deliver()) as Fate,
  dropped: noRoute as Fate,
  replyLost: ((deliver) => deliver().then(noRoute)) as Fate,
  duplicated: ((deliver) => deliver().then(deliver)) as Fate,
  /** Never answered, until the app gives up. */
  stalled: never as Fate,
  storedThenStalled: ((deliver) => deliver().then(never)) as Fate,
  refused:
    (status: number, reason = `Refused with ${status}.`): Fate =>
    async () =>
      Response.json({ code: 'fault', reason }, { status }),
  signInPage:
    (status = 200): Fate =>
    async () =>
      new Response('<html><body>Sign in to the guest Wi-Fi</body></html>', {
        status,
        headers: { 'content-type': 'text/html', location: 'https://wifi.example.com/' },
      }),
};

interface Rule {
  matches(request: TestRequest): boolean;
  fate: Fate;
  times: number;
}

function toRequest(url: string, { method = 'GET', headers, body }: RequestInit): TestRequest {
  const path = new URL(url).pathname;
  const id = body instanceof FormData ? String(body.get('id')) : /^\/(?:audits|actions)\/(.+)/.exec(path)?.[1];
  const json = typeof body === 'string' ? JSON.parse(body) : undefined;
  return { method, path, line: `${method} ${path}`, id, json, headers, body } as TestRequest;
}

/** The link between one device and the server. */
export class TestNetwork {
  /** Every request that the app made, whatever became of it. */
  readonly requests: TestRequest[] = [];
  /** Those that the app is still waiting for. */
  readonly inFlight = new Set<TestRequest>();
  private readonly deliveries = new Set<Promise<Response>>();
  private rules: Rule[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly isOffline: () => boolean,
  ) {}

  /** Gives a fate to requests whose line begins with `which`, such as `POST /photos`. The latest rule wins. */
  on(which: string | Rule['matches'], fate: Fate, times = Infinity) {
    const matches = typeof which === 'string' ? ({ line }) => line.startsWith(which) : which;
    this.rules.unshift({ matches, fate, times });
  }

  mend() {
    this.rules = [];
  }

  sent(linePrefix: string) {
    return this.requests.filter(({ line }) => line.startsWith(linePrefix));
  }

  /** Resolves, once the server has answered what it was working on, to whether there was any such thing. */
  async serverFinished() {
    return (await Promise.allSettled([...this.deliveries])).length > 0;
  }

  fetch = async (url: string, init: RequestInit): Promise<Response> => {
    const request = toRequest(url, init);
    this.requests.push(request);
    if (this.isOffline()) return noRoute();
    const rule = this.rules.find((each) => each.times > 0 && each.matches(request));
    if (rule) rule.times--;
    this.inFlight.add(request);
    const aborted = new Promise<never>((_resolve, reject) =>
      init.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
    const reply = (rule?.fate ?? fates.delivered)(() => this.deliver(request), request);
    const response = await Promise.race([reply, aborted]).finally(() => this.inFlight.delete(request));
    const isRedirect = [301, 302, 303, 307, 308].includes(response.status);
    return isRedirect && init.redirect === 'error' ? noRoute() : response;
  };

  private deliver(request: TestRequest) {
    const delivery = this.server.answer(request).finally(() => this.deliveries.delete(delivery));
    this.deliveries.add(delivery);
    return delivery;
  }
}
