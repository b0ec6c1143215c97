import type { Database } from './database';

type Effect = () => void;

/** Rejects an async callback, whose statements after an `await` would run after the commit. */
type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/** Has an entry while a transaction is open: the effects of the innermost one. */
const pendingEffectsByDatabase = new WeakMap<Database, Effect[] | undefined>();

/** Runs `effect` once the outermost transaction has committed, or at once outside a transaction. */
export function runAfterCommit(database: Database, effect: Effect): void {
  const pendingEffects = pendingEffectsByDatabase.get(database);
  if (pendingEffects) {
    pendingEffects.push(effect);
  } else {
    effect();
  }
}

/**
 * Runs `callback` in a transaction, or in a savepoint when one is already open.
 * Use it instead of `database.transaction`, inside which runAfterCommit would not wait.
 */
export function runTransaction<Result>(
  database: Database,
  callback: () => Synchronous<Result>,
): Result {
  const outerEffects = pendingEffectsByDatabase.get(database);
  const effects: Effect[] = [];
  pendingEffectsByDatabase.set(database, effects);
  let result: Result;
  try {
    // A deferred transaction fails with SQLITE_BUSY when the CLI writes after its first read.
    result = database.transaction(callback, { behavior: 'immediate' });
  } finally {
    pendingEffectsByDatabase.set(database, outerEffects);
  }
  for (const effect of effects) {
    runAfterCommit(database, effect);
  }
  return result;
}
