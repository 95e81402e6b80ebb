import { networkInterfaces } from 'node:os';

import { buildAll } from './builds.mjs';
import { expo, main, siteAudit, stopChildren } from './processes.mjs';
import { ensureDependencies } from './setup.mjs';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Wi-Fi routers mostly hand out 192.168.x.x; the other ranges are more often a VPN or a container bridge.
  const address = addresses.find((each) => each.startsWith('192.168.')) ?? addresses[0];
  if (!address) throw new Error('This computer is on no network. Join the same Wi-Fi as the phone, then try again.');
  return address;
}

await main(async () => {
  const address = process.env.LAN_ADDRESS || findLanAddress();
  const port = process.env.PORT || '3000';
  const apiUrl = `http://${address}:${port}`;
  await ensureDependencies();
  await buildAll();
  console.log(`The phone will use ${apiUrl}. If it can't reach that, set LAN_ADDRESS to this computer's address.`);
  await Promise.race([
    // The keyboard belongs to Expo's menu.
    siteAudit(['demo', '--lan'], { env: { PORT: port }, stdio: ['ignore', 'inherit', 'inherit'] }),
    expo(['start', '--lan', ...process.argv.slice(2)], {
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    }),
  ]);
  stopChildren();
});
