import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { addDays, getParisDate, getParisMidnight, INTERVAL_MS } from '../support/parisTime.js';
import { allocateInterval } from './allocations.js';
import { createMistypedReading, listIntervals, listSnapshots } from './meters.js';

const HISTORY_DAY_COUNT = 427;
const RECENT_DAY_COUNT = 15;
const ALLOCATION_DELAY_DAYS = 2;
const SNAPSHOT_INTERVAL_MS = 5000;
const PROGRESS_STEP_DAYS = 30;

/**
 * Feeds the demo scheme through the ingest API. The file at `progressPath` records what each day
 * has received, so that a restart only catches up.
 */
export function createSimulator({ ingest, progressPath, scenarioName, log }) {
  const progress = existsSync(progressPath)
    ? JSON.parse(readFileSync(progressPath, 'utf8'))
    : { setupDate: getParisDate(Date.now()), days: {} };

  function saveProgress() {
    writeFileSync(`${progressPath}.tmp`, JSON.stringify(progress));
    renameSync(`${progressPath}.tmp`, progressPath);
  }

  async function sendRecords(kind, records) {
    const { rejected } = await ingest('POST', `/ingest/${kind}`, { records });
    if (rejected.length > 0) log(`${rejected.length} ${kind} rejected: ${rejected[0].message}`);
  }

  /** Sends what is due for `date`, and resolves to whether anything was. */
  async function sendDay(date) {
    const now = Date.now();
    const today = getParisDate(now);
    const { readUntil = 0, isAllocated = false } = progress.days[date] ?? {};
    const dueUntil = Math.min(now - (now % INTERVAL_MS), getParisMidnight(addDays(date, 1)));
    const isAllocationDue = !isAllocated && date <= addDays(today, -ALLOCATION_DELAY_DAYS);
    if (readUntil >= dueUntil && !isAllocationDue) return false;

    const intervals = listIntervals(date, progress.setupDate);
    const readings = intervals
      .filter(({ instant }) => instant >= readUntil && instant < dueUntil)
      .flatMap((interval) => interval.readings);
    if (readings.length > 0) await sendRecords('readings', readings);
    if (readings.length > 0 && date >= addDays(today, -1)) {
      await ingest('POST', '/ingest/readings', { records: [createMistypedReading(readings[0])] });
    }
    if (isAllocationDue) {
      const allocations = intervals.flatMap((interval) => allocateInterval(interval.readings));
      await sendRecords('allocations', allocations);
    }
    progress.days[date] = { readUntil: dueUntil, isAllocated: isAllocated || isAllocationDue };
    saveProgress();
    return true;
  }

  async function sendDays(dayCount) {
    const today = getParisDate(Date.now());
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      const date = addDays(today, -dayIndex);
      const wasSent = await sendDay(date);
      const loadedCount = dayIndex + 1;
      if (
        wasSent &&
        (loadedCount % PROGRESS_STEP_DAYS === 0 || loadedCount === HISTORY_DAY_COUNT)
      ) {
        log(`history loaded back to ${date} (${Math.floor((100 * loadedCount) / dayCount)} %)`);
      }
    }
  }

  return {
    sendRecentDays: () => sendDays(RECENT_DAY_COUNT),

    async runReadings() {
      for (;;) {
        await sendDays(HISTORY_DAY_COUNT);
        await sleep(INTERVAL_MS - (Date.now() % INTERVAL_MS));
      }
    },

    async runSnapshots() {
      for (;;) {
        await sendRecords('snapshots', listSnapshots(Date.now(), scenarioName));
        await sleep(SNAPSHOT_INTERVAL_MS);
      }
    },
  };
}
