import type { Dependency, Source } from './sources';

/** Names the table of the rowids of `source` whose index entries are out of date. */
export function getStaleTableName(source: Source): string {
  return `${source.name}_search_stale`;
}

function buildDependencyTriggers(source: Source, dependency: Dependency): string[] {
  const { table, columns, selectRowids } = dependency;
  const markStale = (row: 'old' | 'new') =>
    `INSERT INTO ${getStaleTableName(source)} ${selectRowids(row)};`;
  const isChanged = columns.map((column) => `old.${column} IS NOT new.${column}`).join(' OR ');
  const bodies = {
    insert: `BEGIN ${markStale('new')} END`,
    delete: `BEGIN ${markStale('old')} END`,
    update: `WHEN ${isChanged} BEGIN ${markStale('old')} ${markStale('new')} END`,
  };
  return Object.entries(bodies).map(
    ([event, body]) =>
      `CREATE TEMP TRIGGER IF NOT EXISTS ${source.name}_search_${table}_${event}
       AFTER ${event} ON main.${table} ${body}`,
  );
}

/** The triggers last as long as the connection, so that a migration never meets one. */
export function buildChangeTriggers(source: Source): string[] {
  return source.dependencies.flatMap((dependency) => buildDependencyTriggers(source, dependency));
}
