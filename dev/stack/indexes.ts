import { readFile } from 'node:fs/promises';
import { LOOPBACK, PROJECT_ID } from '../addresses';
import { currentPorts } from './environment';
import { Stop } from './processes';

export const SERVER_TEST_WORKERS = 2;

/** The project in which one Jest worker's server tests run. No trigger listens to it. */
export function testProjectId(worker: number | string): string {
  return `demo-test-${worker}`;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string }[];
}

/** The emulator enforces no composite index, but it reports those that production would want. */
async function indexesUsedIn(projectId: string): Promise<Index[]> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${LOOPBACK}:${currentPorts().firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok)
    throw new Stop(`The emulator did not report its index use: ${await response.text()}`);
  const { reports = [] } = (await response.json()) as {
    reports?: { index: Index & { name: string } }[];
  };
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.split('/')[5] ?? '',
    queryScope,
    fields: fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

export async function checkIndexes(): Promise<void> {
  const { indexes } = JSON.parse(await readFile('firestore.indexes.json', 'utf8')) as {
    indexes: Index[];
  };
  const projects = [
    PROJECT_ID,
    ...Array.from({ length: SERVER_TEST_WORKERS }, (_, worker) => testProjectId(worker + 1)),
  ];
  const missing = new Set(
    (await Promise.all(projects.map(indexesUsedIn)))
      .flat()
      .filter(index => index.fields.length > 1)
      // A search of several words filters only by equality, which the automatic indexes serve.
      .filter(index => !index.fields.some(field => field.fieldPath.startsWith('searchMap.')))
      .map(index => JSON.stringify(index)),
  );
  indexes.forEach(index => missing.delete(JSON.stringify(index)));
  if (missing.size > 0)
    throw new Stop(`Add these to firestore.indexes.json:\n${[...missing].join(',\n')}`);
}
