import { MailError } from '../../../../server/src/mail/transport';
import { fireTemplate } from '../../../../server/test/fixtures';
import { DAY, HOUR, MINUTE } from '../support/clock';
import type { Moves, World } from './world';

function backgroundTask(world: World) {
  if (!world.user) return;
  const { device, dice } = world;
  const time = new AbortController();
  device.inFront.set(false);
  device.clock.after(dice.pick([1000, 30_000]), () => time.abort());
  void world.start(device.workspace.sync.runUntil(time.signal));
}

const MAIL_FAULTS = [null, null, new MailError('It is down.'), new MailError('It says no.', { permanent: true })];

/** What happens to the auditor. */
export const EVENTS: Moves = {
  'time passes': [7, (world) => world.wait(world.dice.pick([5000, MINUTE, 6 * MINUTE, HOUR, 13 * HOUR]))],
  'clock jumps': [2, ({ device, dice }) => device.clock.jump(dice.pick([-400 * DAY, -HOUR, HOUR, 400 * DAY]))],
  'connection changes': [
    4,
    ({ device, dice }) => device.connection.set(dice.pick(['offline', 'cellular', 'unmetered', 'unmetered'] as const)),
  ],
  'app is killed': [2, ({ device }) => device.kill()],
  'app will be killed': [3, ({ device, dice }) => device.killAfter(dice.below(80))],
  'server restarts': [1, ({ server }) => server.restart()],
  'background task': [2, backgroundTask],
  'app comes to the front': [3, ({ device }) => device.inFront.set(true)],
  'disk fills': [2, ({ device }) => (device.disk.full = true)],
  'mail server changes': [3, ({ server, dice }) => (server.mailFault = dice.pick(MAIL_FAULTS))],
  'checklist is replaced': [
    1,
    async (world) => {
      await world.server.update({ templates: [fireTemplate(world.templateVersion + 1)] });
      await world.server.retire('fire', world.templateVersion++, 'Withdrawn.');
    },
  ],
};
