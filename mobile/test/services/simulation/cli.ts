import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { simulate } from './simulate';

/** Each batch has a process of its own, which keeps memory flat however many seeds run. */
const BATCH = 250;

const { values } = parseArgs({
  options: {
    batch: { type: 'boolean' },
    from: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '10000' },
    processes: { type: 'string', default: String(availableParallelism()) },
  },
});
const [from, seeds, processes] = [values.from, values.seeds, values.processes].map(Number);

async function runBatch() {
  let passed = 0;
  for (let seed = from; seed < from + seeds; seed++) {
    const { trace, failure } = await simulate(seed);
    if (seeds === 1) console.log(trace.join('\n'));
    if (failure) console.error(failure);
    else passed++;
  }
  process.send(passed);
}

async function runAll() {
  let [taken, ran, passed] = [0, 0, 0];
  const work = async () => {
    while (taken < seeds) {
      const count = Math.min(BATCH, seeds - taken);
      const child = fork(process.argv[1], ['--batch', `--from=${from + taken}`, `--seeds=${count}`]);
      taken += count;
      child.on('message', (more: number) => (passed += more));
      await new Promise((resolve) => child.on('close', resolve));
      ran += count;
      console.log(`${passed} of ${ran} seeds passed`);
    }
  };
  await Promise.all(Array.from({ length: processes }, work));
  process.exitCode = passed === seeds ? 0 : 1;
}

if (![from, seeds, processes].every((value) => Number.isInteger(value) && value > 0)) {
  console.error('--from, --seeds and --processes each take a whole number above 0.');
  process.exitCode = 1;
} else {
  void (values.batch ? runBatch() : runAll());
}
