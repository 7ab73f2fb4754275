import { Mutex } from 'async-mutex';

/**
 * Runs the opening, closing and deletion of database files in the order of their requests. It
 * outlives the providers, so that a restart by the error boundary opens a file only after its
 * previous connection has closed.
 */
export const databaseFileMutex = new Mutex();
