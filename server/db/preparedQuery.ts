import type { QueryExecutor } from './database';

/**
 * Builds a query once per executor. Used on the sync path, where generating the SQL for each
 * request would cost more CPU time than running it.
 */
export function definePreparedQuery<Query>(prepareQuery: (executor: QueryExecutor) => Query) {
  const queriesByExecutor = new WeakMap<QueryExecutor, Query>();
  return function getQuery(executor: QueryExecutor): Query {
    const query = queriesByExecutor.get(executor) ?? prepareQuery(executor);
    queriesByExecutor.set(executor, query);
    return query;
  };
}
