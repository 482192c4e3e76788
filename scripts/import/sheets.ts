import { readFile, stat } from 'node:fs/promises';
import { parse, type Info } from 'csv-parse/sync';
import { attempt } from 'es-toolkit';
import readWorkbook from 'read-excel-file/node';
import { MEGABYTE } from '../../domain/media/media';

const MAX_FILE_MB = 50;

export interface Line {
  number: number;
  cells: string[];
}

/** A worksheet, or a text file cut at one delimiter. */
export interface Sheet {
  name?: string;
  /** The first lines, among which the header is looked for. */
  top: Line[];
  all(): Line[];
}

const TOP_LINES = 30;

function decode(bytes: Buffer, encoding: string): string {
  const [, decoder] = attempt(() => new TextDecoder(encoding, { fatal: true }));
  if (!decoder)
    throw new Error(`--encoding ${encoding} is not known. Try utf-8, gb18030 or utf-16.`);
  const [, text] = attempt(() => decoder.decode(bytes));
  if (text === null)
    throw new Error(
      `The file is not ${encoding} text. Name its encoding with --encoding; Chinese Excel saves gb18030.`,
    );
  return text;
}

function cutAt(text: string, delimiter: string, to: number): Line[] {
  const options = {
    delimiter,
    to,
    info: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
  };
  const records = parse(text, options) as unknown as { record: string[]; info: Info }[];
  // The parser counts to a record's last line, and a quoted cell may span several.
  return records.map(({ record, info }) => ({
    number: info.lines - record.join('').split('\n').length + 1,
    cells: record,
  }));
}

export async function readSheets(file: string, encoding: string): Promise<Sheet[]> {
  if ((await stat(file)).size > MAX_FILE_MB * MEGABYTE)
    throw new Error(`The file is over the limit of ${MAX_FILE_MB} MB.`);
  if (/\.xlsx$/i.test(file)) {
    return (await readWorkbook(file)).map(({ sheet, data }) => {
      const lines = data.map((row, index) => ({
        number: index + 1,
        cells: row.map(cell => String(cell ?? '')),
      }));
      return { name: sheet, top: lines.slice(0, TOP_LINES), all: () => lines };
    });
  }
  if (!/\.(csv|tsv|txt)$/i.test(file)) throw new Error('Save the table as .csv or .xlsx.');

  const text = decode(await readFile(file), encoding).replace(/\r\n?/g, '\n');
  const firstLines = text.split('\n', TOP_LINES);
  return [',', ';', '\t'].map(delimiter => ({
    // Line by line, because with the wrong delimiter the quotes of a whole file may not parse.
    top: firstLines.map((line, index) => ({
      number: index + 1,
      cells: attempt(() => cutAt(line, delimiter, 1))[1]?.[0]?.cells ?? [],
    })),
    all: () => cutAt(text, delimiter, -1),
  }));
}
