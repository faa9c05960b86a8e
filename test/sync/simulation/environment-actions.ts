// What happens to a device, its network and the server.
import { completeSignIn } from '../../../app/src/data/accounts';
import { isTokenExpired } from '../../../app/src/data/sync/sync-task';
import { authenticateMember } from '../../harness/test-device';
import { backUpMember } from '../member-backup';
import { pickItem } from './member-actions';

const HOUR_MS = 3_600_000;
// Seven hours make a session in progress time out.
const CLOCK_JUMP_HOURS = [0.1, 1, 7, 7, 7, -1, -30, 24 * 3650, -24 * 3650];
const TIME_ZONES = ['UTC', 'Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

export function advanceRequest({ device }) {
  return device.advanceRequest();
}

export function resumeApp({ device }) {
  return device.runInApp(async () => device.resumeApp());
}

export async function completeSync(context) {
  await resumeApp(context);
  await context.device.completeRequests();
}

export function loseRequest({ device }) {
  return device.failRequest();
}

export async function loseResponse({ device }) {
  if (!device.pendingRequest?.response) await device.advanceRequest();
  await device.failRequest();
}

/** This is a delayed request if the push was lost before, and otherwise a repeated one. */
export function deliverPastPush({ device, choice }) {
  return pickItem(device.pastPushes, choice)?.();
}

export function killApp({ device }) {
  return device.runInApp(async () => device.killAfterStatements(0));
}

export function killAppDuringTransaction({ device, choice }) {
  device.killAfterStatements(1 + (choice % 16));
}

export function expireTokens({ server, member }) {
  return server.runSql('delete from sign_ins where user_id = $1', [member.id]);
}

export async function signIn({ server, member, device }) {
  const authentication = await authenticateMember(server, member);
  await device.runInApp(() => completeSignIn(device.data, authentication));
}

export async function signInIfExpired(context) {
  if (isTokenExpired(context.device.account.sync.status.getState().error)) await signIn(context);
}

export function moveClock(context) {
  context.device.now += pickItem(CLOCK_JUMP_HOURS, context.choice) * HOUR_MS;
  return resumeApp(context);
}

export function changeTimeZone({ device, choice }) {
  device.timeZone = pickItem(TIME_ZONES, choice);
}

export function fillDisk({ device, choice }) {
  device.connection.fillDisk(choice % 3);
}

export function freeDisk({ device }) {
  device.connection.freeDisk();
}

export async function backUpServer({ server, member, backups }) {
  backups.push(await backUpMember(server, member));
}

/** Restores any earlier backup. No request waits in the network for as long as a restore takes. */
export async function restoreServer({ backups, devices, choice }) {
  const restoreBackup = pickItem(backups, choice);
  await restoreBackup();
  for (const device of devices) device.pastPushes = [];
}
