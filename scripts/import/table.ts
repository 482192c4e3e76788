import { isEqual } from 'es-toolkit';
import type { z } from 'zod';
import { nameKey } from '../../domain/catalogue/content';
import type { Backend } from '../../functions/src/core/server';
import { issueText } from '../../src/utils/errorText';
import type { Line, Sheet } from './sheets';

export interface Column {
  /** Its own name first, and then the other headers that mean it. */
  headers: [string, ...string[]];
  /** The path of the value that it fills, if that is not its name. */
  field?: string;
  required?: boolean;
  /** The unit that a header may state in brackets. */
  unit?: RegExp;
  /** For a column of fixed values: each value, then how people write it. */
  choices?: [value: string | boolean, ...spellings: string[]][];
}

/** One kind of table that can be imported. */
export interface Importer<Row = unknown> {
  columns: Column[];
  /** Checks a line's values, keyed by field. An empty cell is '', or null in a column of choices. */
  schema: z.ZodType<Row>;
  /** Rows with the same key are the same thing. */
  keyOf(row: Row): string;
  save(backend: Backend, rows: Row[]): Promise<string>;
}

function isHeaderOf({ headers, unit }: Column, cell: string): boolean {
  const [, name = '', stated] = /^(.*?)(?:[([](.*)[)\]])?\*?$/s.exec(nameKey(cell)) ?? [];
  if (!headers.some(header => nameKey(header) === name)) return false;
  if (stated && unit && !unit.test(stated))
    throw new Error(
      `The column "${cell}" is in a unit that ${headers[0]} does not take. Convert it first.`,
    );
  return true;
}

const placesIn = (line: Line, columns: Column[]): number[] =>
  columns.map(column => line.cells.findIndex(cell => isHeaderOf(column, cell)));

function missingFrom(line: Line, columns: Column[]): string[] {
  const places = placesIn(line, columns);
  return columns
    .filter((column, index) => column.required && places[index] === -1)
    .map(column => column.headers[0]);
}

function valueOf({ choices, unit }: Column, cell: string): unknown {
  if (unit && /^\s*([-–—/]+|n\/?a|暂?无|未知)\s*$/i.test(cell)) return '';
  if (!choices) return cell;
  if (cell.trim() === '') return null;
  return (
    choices.find(spellings =>
      spellings.some(spelling => nameKey(String(spelling)) === nameKey(cell)),
    )?.[0] ?? cell
  );
}

function causeOf(column: Column, cell: string, issue: z.core.$ZodIssue): string {
  if (cell.trim() === '') return issue.message;
  const allowed = column.choices
    ?.map(([value, spelling]) => (typeof value === 'string' ? value : spelling))
    .join(', ');
  return `"${cell}": ${allowed ? `Use one of ${allowed}.` : issue.message}`;
}

/** A line as a row, or as the reasons why it is not one. */
function readLine<Row>(
  { columns, schema }: Importer<Row>,
  cells: string[],
): { row?: Row; problems: string[] } {
  const fields = columns.map(column => column.field ?? column.headers[0]);
  const values = Object.fromEntries(
    columns.map((column, index) => [fields[index] ?? '', valueOf(column, cells[index] ?? '')]),
  );
  const { data, error } = schema.safeParse(values, { error: issueText });
  const problems = (error?.issues ?? []).map(issue => {
    const index = fields.findIndex(field => `.${issue.path.join('.')}.`.includes(`.${field}.`));
    const column = columns[index];
    return column
      ? `column ${column.headers[0]}: ${causeOf(column, cells[index] ?? '', issue)}`
      : `${String(issue.path[0])}: ${issue.message}`;
  });
  return { row: data, problems };
}

/** The rows under the header of every sheet that has one. Any bad line fails the whole table, and each is named. */
export function readRows<Row>(sheets: Sheet[], importer: Importer<Row>): Row[] {
  const { columns } = importer;
  const rows = new Map<string, { row: Row; place: string }>();
  const problems: string[] = [];
  const tables = sheets.flatMap(sheet => {
    const header = sheet.top.find(line => missingFrom(line, columns).length === 0);
    return header ? { sheet, header } : [];
  });
  if (tables.length === 0) {
    const lacks = [{ number: 0, cells: [] }, ...sheets.flatMap(sheet => sheet.top)].map(line =>
      missingFrom(line, columns),
    );
    throw new Error(
      `The header lacks these columns: ${lacks.sort((a, b) => a.length - b.length)[0]?.join(', ')}. If they are there, check --encoding.`,
    );
  }

  for (const { sheet, header } of tables) {
    const places = placesIn(header, columns);
    const repeated = columns.find(
      column => header.cells.filter(cell => isHeaderOf(column, cell)).length > 1,
    );
    if (repeated)
      throw new Error(
        `Line ${header.number} has two columns for ${repeated.headers[0]}. Remove one.`,
      );

    for (const { number, cells } of sheet.all()) {
      if (
        number <= header.number ||
        cells.every(cell => cell.trim() === '') ||
        isEqual(cells, header.cells)
      )
        continue;
      const place = `${tables.length > 1 ? `Sheet ${sheet.name}, line` : 'Line'} ${number}`;
      if (cells.length > header.cells.length) {
        problems.push(
          `${place}, column ${header.cells.length + 1}: It has more cells than the header. Put quotes around a value that holds a comma.`,
        );
        continue;
      }
      const { row, problems: causes } = readLine(
        importer,
        places.map(index => cells[index] ?? ''),
      );
      problems.push(...causes.map(cause => `${place}, ${cause}`));
      if (!row) continue;
      const earlier = rows.get(importer.keyOf(row));
      if (!earlier) rows.set(importer.keyOf(row), { row, place });
      else if (!isEqual(earlier.row, row))
        problems.push(
          `${place}: It repeats ${earlier.place.toLowerCase()} with other values. Keep one.`,
        );
    }
  }
  if (problems.length > 0) throw new Error(`${problems.join('\n')}\nNothing was imported.`);
  if (rows.size === 0) throw new Error('There are no rows under the header.');
  return [...rows.values()].map(({ row }) => row);
}
