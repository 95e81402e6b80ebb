import { TestAuditor } from './auditor';
import { TestDevice } from './device';
import { TestServer } from './server';

export { ASSIGNED_ID, fireTemplate, organisationFile } from '../../../../server/test/fixtures';
export { DAY, HOUR, MINUTE, settle } from './clock';
export { fates } from './network';
export { TestAuditor, TestDevice, TestServer };

const servers: TestServer[] = [];

afterEach(async () => {
  for (const server of servers.splice(0)) await server.close();
});

/** A device on Wi-Fi where "auditor" has signed in and refreshed. `file` is an import file for ACME. */
export async function signedIn(file?: object) {
  const server = await TestServer.start(file);
  servers.push(server);
  const device = new TestDevice(server);
  const workspace = await device.signIn();
  return { server, device, workspace, network: device.network, auditor: new TestAuditor(device) };
}
