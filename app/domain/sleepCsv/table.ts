/** Splits a file into rows, and finds its delimiter, header and format. */

import Papa from 'papaparse';

import { type HeaderMatch, matchHeader } from './formats';
import type { CsvRow, FormatId, ImportError } from './types';

/** Those with a space come first, because an unquoted header also matches without the space. */
const DELIMITERS = [', ', '; ', ',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 20;
const HEADER_SEARCH_LENGTH = 20_000;
const MIN_MATCHED_COLUMN_COUNT = 3;

interface Header extends HeaderMatch {
  delimiter: string;
  rowIndex: number;
  columnCount: number;
}

export interface CsvTable {
  format: FormatId;
  rows: CsvRow[];
}

/** Returns the row that names the most known columns. It may follow a title or other rows. */
function findHeader(text: string): Header | undefined {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, newline: '\n', preview: MAX_HEADER_ROW_NUMBER } as const;
    return Papa.parse<string[]>(leadingText, options).data.flatMap((cells, rowIndex) =>
      cells.length < MIN_MATCHED_COLUMN_COUNT
        ? []
        : matchHeader(cells).map((match) => ({
            ...match,
            delimiter,
            rowIndex,
            columnCount: cells.length,
          })),
    );
  });
  const mostColumns = Math.max(...candidates.map(({ columnIndexes }) => columnIndexes.size));
  if (mostColumns < MIN_MATCHED_COLUMN_COUNT) return undefined;
  return candidates.find(({ columnIndexes }) => columnIndexes.size === mostColumns);
}

/** Papa Parse ignores a quote that follows a space, so such padding is removed outside quotes. */
function splitRows(text: string, paddedDelimiter: string): Papa.ParseResult<string[]> {
  const delimiter = paddedDelimiter.charAt(0);
  const unpaddedText =
    paddedDelimiter === delimiter
      ? text
      : text.replace(new RegExp(`("[^"]*"|${delimiter}) *`, 'g'), '$1');
  return Papa.parse<string[]>(unpaddedText, { delimiter, newline: '\n' });
}

function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

function createRow(cells: string[], rowIndex: number, header: Header): CsvRow {
  return {
    rowNumber: rowIndex + 1,
    hasExtraCells: cells.slice(header.columnCount).some(hasContent),
    getCell: (field) => {
      const index = header.columnIndexes.get(field);
      return index === undefined ? '' : (cells[index]?.trim() ?? '');
    },
  };
}

export function parseTable(csvText: string): CsvTable | ImportError {
  if (!hasContent(csvText)) return { code: 'emptyFile' };
  const text = csvText.replace(/\r\n?/g, '\n');

  const header = findHeader(text);
  if (!header) return { code: 'unknownFormat' };
  const { format, delimiter, missingColumn } = header;
  if (missingColumn) return { code: 'missingColumn', format, column: missingColumn };

  const { data, errors } = splitRows(text, delimiter);
  // An unbalanced quote joins the rows after it into one cell, so none of them can be trusted.
  if (errors[0]) return { code: 'brokenQuotes', rowNumber: (errors[0].row ?? 0) + 1 };

  const rows = data.flatMap((cells, rowIndex) =>
    rowIndex > header.rowIndex && cells.some(hasContent) ? createRow(cells, rowIndex, header) : [],
  );
  return rows.length > 0 ? { format, rows } : { code: 'noRows' };
}
