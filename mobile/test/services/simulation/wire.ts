import { settle } from '../support/clock';
import { fates, type Fate, type TestNetwork } from '../support/network';
import type { TestRequest } from '../support/server';
import type { Dice } from './dice';

export const NETWORK_FAULTS: Record<string, Fate> = {
  dropped: fates.dropped,
  'reply lost': fates.replyLost,
  duplicated: fates.duplicated,
  '500': fates.refused(500),
  '500 after storing': (deliver, request) => deliver().then(() => fates.refused(500)(deliver, request)),
  '401': fates.refused(401),
  '409': fates.refused(409),
  '429': fates.refused(429),
  'HTML 200': fates.signInPage(),
  'HTML 302': fates.signInPage(302),
  'HTML 403': fates.signInPage(403),
};

/**
 * Holds each request until the run lets it through, so the seed decides every interleaving and the machine's speed
 * decides none. A request stays here after the app has given up on it or died, and so can arrive late.
 */
export class Wire {
  readonly held: { request: TestRequest; meet(fate: Fate): Promise<unknown> }[] = [];
  faultPercent = 0;

  constructor(
    network: TestNetwork,
    private readonly faults: Record<string, Fate>,
    private readonly dice: Dice,
    private readonly note: (event: string) => void,
    onLeaving: (request: TestRequest) => void,
  ) {
    network.on('', (deliver, request) => {
      onLeaving(request);
      return new Promise((resolve, reject) => {
        this.held.push({ request, meet: (fate) => fate(deliver, request).then(resolve, reject) });
      });
    });
  }

  /** Lets up to `count` requests through, in any order, including those that their replies lead to. */
  async pass(count: number) {
    await settle();
    for (let passed = 0; passed < count && this.held.length > 0; passed++) {
      const [{ request, meet }] = this.held.splice(this.dice.below(this.held.length), 1);
      const fault = this.dice.chance(this.faultPercent) ? this.dice.pick(Object.keys(this.faults)) : null;
      this.note(`  ${request.line}: ${fault ?? 'delivered'}`);
      await meet(fault ? this.faults[fault] : fates.delivered);
      await settle();
    }
  }
}
