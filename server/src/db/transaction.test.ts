import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createTemporaryDirectory, openTestDatabase } from '../../testing/installation';
import { runAfterCommit, runTransaction } from './transaction';

describe('runTransaction', () => {
  it('holds the write lock before its first write', () => {
    const databasePath = join(createTemporaryDirectory(), 'faseela.db');
    const database = openTestDatabase(databasePath);
    const otherConnection = openTestDatabase(databasePath).$client;
    otherConnection.pragma('busy_timeout = 0');

    const writeDuringTransaction = (): unknown =>
      runTransaction(database, () => otherConnection.exec('delete from users'));

    expect(writeDuringTransaction).toThrow('database is locked');
  });
});

describe('runAfterCommit', () => {
  it('runs the effect at once outside a transaction', () => {
    const effect = vi.fn();

    runAfterCommit(openTestDatabase(':memory:'), effect);

    expect(effect).toHaveBeenCalledOnce();
  });

  it('runs the effect of a nested transaction after the outermost commit', () => {
    const database = openTestDatabase(':memory:');
    const transactionStates: boolean[] = [];

    runTransaction(database, () =>
      runTransaction(database, () =>
        runAfterCommit(database, () => transactionStates.push(database.$client.inTransaction)),
      ),
    );

    expect(transactionStates).toEqual([false]);
  });

  it('discards the effect of a nested transaction when the outer one rolls back', () => {
    const database = openTestDatabase(':memory:');
    const effect = vi.fn();

    const runFailingTransaction = (): void =>
      runTransaction(database, () => {
        runTransaction(database, () => runAfterCommit(database, effect));
        throw new Error('rollback');
      });

    expect(runFailingTransaction).toThrow('rollback');
    expect(effect).not.toHaveBeenCalled();
  });
});
