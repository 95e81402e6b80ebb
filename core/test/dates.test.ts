import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { formatDay, isDay, isInstant, isTime } from '../src';

const [{ text: bundle }] = buildSync({
  entryPoints: [join(__dirname, '../src/index.ts')],
  bundle: true,
  globalName: 'core',
  write: false,
}).outputFiles;

/** Jest can't change its own time zone, so the function runs in a process that starts in that zone. */
function inZone(zone, run, ...values) {
  const input = `${bundle}; console.log(JSON.stringify((${run})(core, ...${JSON.stringify(values)})))`;
  return JSON.parse(execFileSync(process.execPath, { input, env: { TZ: zone }, encoding: 'utf8' }));
}

describe.each([
  ['Pacific/Pago_Pago', '-11:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('in %s (UTC%s)', (zone, offset) => {
  test.each(['00:05', '23:55'])('at %s today is a valid due date and yesterday is not', (time) => {
    const seen = inZone(
      zone,
      (core, instant) => {
        const now = new Date(instant);
        const action = { title: 'Mend it', description: '', priority: 'low', assigneeId: 'u1' };
        const accepts = (dueDate) => core.actionFormSchema(() => now).isValidSync({ ...action, dueDate });
        return [core.localDay(now), core.localTime(now), accepts('2027-01-15'), accepts('2027-01-14')];
      },
      `2027-01-15T${time}:00${offset}`,
    );
    expect(seen).toEqual(['2027-01-15', time, true, false]);
  });
});

test('14 March picked in Denver, on the day its clocks change, is 14 March in Auckland', () => {
  const picked = inZone('America/Denver', (core) => core.localDay(new Date('2027-03-14T23:30:00-06:00')));
  for (const zone of ['America/Denver', 'Pacific/Auckland']) {
    expect(inZone(zone, (core, day) => core.formatDay(day), picked)).toBe('14 March 2027');
  }
});

test('a day whose midnight the clocks skip is still that day', () => {
  expect(inZone('America/Santiago', (core) => core.localDay(core.startOfLocalDay('2027-09-05')))).toBe('2027-09-05');
});

test('a day has three written forms', () => {
  const forms = (['long', 'weekday', 'short'] as const).map((style) => formatDay('2027-01-15', style));
  expect(forms).toEqual(['15 January 2027', 'Fri 15 Jan 2027', '15 Jan']);
});

test('only real days, times and instants pass', () => {
  const days = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-5', '20270105', '2027-01-05T00:00', '0000-01-01'];
  expect(days.filter(isDay)).toEqual(['2028-02-29']);
  expect(['00:00', '23:59', '24:00', '9:30', '09:60', '09:30:00'].filter(isTime)).toEqual(['00:00', '23:59']);
  const real = ['2027-01-15T09:30:00.123Z', '2027-01-15T09:30+14:00'];
  const unreal = ['2027-01-15', '2027-01-15T09:30:00', '2027-01-15T25:00:00Z', '2027-02-30T09:30:00Z'];
  expect([...real, ...unreal].filter(isInstant)).toEqual(real);
});
