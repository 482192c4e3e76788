import path from 'node:path';
import { parseArgs } from 'node:util';
import { auditWithin } from '../../functions/src/staff/audit';
import { command, withProject } from '../operator';
import { models } from './models';
import { questions } from './questions';
import { readSheets } from './sheets';
import { readRows, type Importer } from './table';

const IMPORTERS = new Map<string | undefined, Importer>([
  ['models', models],
  ['questions', questions],
]);

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' }, encoding: { type: 'string', default: 'utf-8' } },
  });
  const [kind, file, ...extra] = positionals;
  const importer = IMPORTERS.get(kind);
  if (!importer || !file || extra.length > 0)
    throw new Error('Usage: npm run import -- models|questions FILE [--dry-run] [--encoding NAME]');

  const rows = readRows(await readSheets(file, values.encoding), importer);
  if (values['dry-run']) return console.log(rows.map(row => JSON.stringify(row)).join('\n'));

  await withProject(async backend => {
    const outcome = await importer.save(backend, rows);
    const batch = backend.db.batch();
    auditWithin(batch, backend, {
      actorId: null,
      action: 'staff.audit.imported',
      subject: path.basename(file),
    });
    await batch.commit();
    console.log(`${outcome}.`);
  });
});
