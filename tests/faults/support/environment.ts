import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Role } from '@/generated';

import { Device } from './Device';
import { Random } from './Random';
import { ServerProcess } from './ServerProcess';

const PNG = readFileSync(join(__dirname, '../../../assets/notification-icon.png'));

export const server = new ServerProcess();
export const random = new Random(Number(process.env.FAULT_SEED ?? 1));
const devices: Device[] = [];

beforeAll(async () => {
  await server.createDatabase();
  await server.startProcess();
});

afterEach(() => devices.splice(0).forEach((device) => device.powerOff()));

afterAll(async () => {
  await server.killProcess();
  await server.deleteData();
});

/** Creates a company, and returns a signed-in device for each of its `roles`. */
export async function createDevices<Name extends Role>(...roles: Name[]) {
  const { data: company } = await server.http.post('/dev/companies');
  const devicesByRole = {} as Record<Name, Device>;
  for (const role of roles) {
    const { data: credentials } = await server.http.post(`/dev/sessions/${company.identifiers[role]}`);
    devicesByRole[role] = new Device(server, company.id, credentials, new Random(random.drawInteger()));
    devices.push(devicesByRole[role]);
    await devicesByRole[role].signIn();
  }
  return devicesByRole;
}

/** A valid PNG. Its trailing bytes make it unique, and larger than one chunk of a request's body. */
export function buildPhoto() {
  return Buffer.concat([PNG, randomBytes(200_000)]);
}
