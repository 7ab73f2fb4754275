/** Runs the sync simulation. docs/sync.md describes its options and invariants. */

import { parseArgs } from 'node:util';

import { runWithServer } from './server';
import { ServerAccount } from './serverAccount';
import { Simulation } from './simulation';

/** Enough simulations at once to keep this process and the server busy. */
const CONCURRENCY = 4;

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    'first-seed': { type: 'string', default: '1' },
    trace: { type: 'boolean', default: false },
  },
});

function parseIntegerOption(name: 'seeds' | 'first-seed'): number {
  const value = Number(options[name]);
  if (Number.isInteger(value) && value > 0) return value;
  throw new Error(`--${name} must be a positive integer, not "${options[name]}".`);
}

const seedCount = parseIntegerOption('seeds');
const firstSeed = parseIntegerOption('first-seed');
const eventCounts: Record<string, number> = {};
const failedSeeds: number[] = [];

function logEvent(name: string, detail?: unknown): void {
  eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  if (options.trace) console.log(name, JSON.stringify(detail ?? {}));
}

async function runSeeds(apiUrl: string, pendingSeeds: Iterable<number>): Promise<void> {
  for (const seed of pendingSeeds) {
    try {
      await new Simulation(seed, await ServerAccount.create(apiUrl, seed), logEvent).run();
    } catch (error) {
      failedSeeds.push(seed);
      console.error(`Seed ${seed} failed:`, error instanceof Error ? error.stack : error);
    }
  }
}

void runWithServer(async (apiUrl) => {
  // The runners share one iterator, so each seed runs once.
  const pendingSeeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index).values();
  await Promise.all(Array.from({ length: CONCURRENCY }, () => runSeeds(apiUrl, pendingSeeds)));

  console.table(eventCounts);
  console.log(`${seedCount - failedSeeds.length} of ${seedCount} seeds passed.`);
  if (failedSeeds.length > 0) process.exitCode = 1;
});
