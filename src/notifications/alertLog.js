/** The identifiers that this phone has shown or scheduled, so that none alerts twice. */
import { readLocalValue, writeLocalValue } from '../offline/localValues';

const LOG_KEY = 'alertLog';
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** The log no longer knows whether a notification of this time has alerted. */
export const isExpired = (time) => new Date(time) < Date.now() - RETENTION_MS;

/** @returns {Promise<Map<string, string>>} The time of each identifier. */
export async function readAlertLog(memberId) {
  return new Map(await readLocalValue(memberId, LOG_KEY));
}

export function writeAlertLog(memberId, alertLog) {
  const entries = [...alertLog].filter(([, time]) => !isExpired(time));
  return writeLocalValue(memberId, LOG_KEY, entries);
}
