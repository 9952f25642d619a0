import { createReadStream } from 'node:fs';
import { CsvError, parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { createImportError } from './importError.js';
import { MAX_LINE_BYTES, SAMPLE_ROW_COUNT } from './limits.js';
import { formatMegabytes, quoteCell } from './messageText.js';

// The rows of a larger chunk outlive V8's young generation, which adds 80 MB to a long import.
const CHUNK_BYTES = 16_384;
const DELIMITERS = [',', ';', '\t', '|'];
const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: MAX_LINE_BYTES,
};
const LINE_LIMIT_TEXT = `the line length limit of ${formatMegabytes(MAX_LINE_BYTES)}`;

const createEncodingError = (encoding, cause) =>
  createImportError(
    `The file is neither an XLSX workbook nor ${encoding.toUpperCase()} text. If it is text, name its encoding: ` +
      `--encoding windows-1252 for Excel's "CSV" in Western languages, --encoding utf-16le for its "Unicode Text".`,
    cause,
  );

async function* readText({ filePath, byteCount, encoding = 'utf-8' }, onProgress) {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    const stream = createReadStream(filePath, { highWaterMark: CHUNK_BYTES });
    // The parser's own limit does not count delimiters.
    let unbrokenByteCount = 0;
    for await (const bytes of stream) {
      const text = decoder.decode(bytes, { stream: true });
      if (text.includes('\0'))
        throw createImportError('The file has NUL characters. If it is UTF-16 text, pass --encoding utf-16le.');
      unbrokenByteCount = /[\r\n]/.test(text) ? 0 : unbrokenByteCount + bytes.length;
      if (unbrokenByteCount > MAX_LINE_BYTES) throw createImportError(`A line is over ${LINE_LIMIT_TEXT}.`);
      onProgress?.(stream.bytesRead / byteCount);
      yield text;
    }
    yield decoder.decode();
  } catch (error) {
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') throw createEncodingError(encoding, error);
    if (error.code !== 'ERR_ENCODING_NOT_SUPPORTED') throw error;
    throw createImportError(`--encoding ${quoteCell(encoding)} is unknown. Examples: windows-1252, utf-16le.`, error);
  }
}

/** Trims `field`, and removes the quotes that the parser keeps in `"text" ,` and in Excel's `="text"`. */
function cleanField(field) {
  const text = field.trim();
  if (!text.endsWith('"')) return text;
  if (text.startsWith('="')) return text.slice(2, -1).trim();
  return text !== field && text.startsWith('"') ? text.slice(1, -1).trim() : text;
}

/** Numbers records by the line on which they start, which is faster than the parser's `info` option. */
class RecordBuilder {
  constructor(line) {
    this.line = line;
  }

  build(cells) {
    let lineBreakCount = 0;
    for (let index = 0; index < cells.length; index += 1) {
      const field = cells[index];
      if (field.includes('\n') || field.includes('\r')) lineBreakCount += field.match(/\r\n?|\n/g).length;
      cells[index] = cleanField(field);
    }
    const record = { line: this.line, cells, isMultiline: lineBreakCount > 0 };
    this.line += 1 + lineBreakCount;
    return record;
  }
}

async function* readRecordBatches(file, { delimiter, firstRecord, onProgress }) {
  // The parser builds a costly Error for each record with another length than its first, so it starts at the data.
  const parser = parse({ ...PARSER_OPTIONS, delimiter, from_line: firstRecord.parserLine });
  const builder = new RecordBuilder(firstRecord.line);
  // The last loop throws the parser's error.
  parser.on('error', () => {});
  try {
    // The parser is drained after each chunk, so that `builder.line` is the line of a record that it cannot finish.
    for await (const text of readText(file, onProgress)) {
      parser.write(text);
      const records = [];
      for (let fields = parser.read(); fields !== null; fields = parser.read()) records.push(builder.build(fields));
      if (parser.errored) break;
      yield records;
    }
    for await (const fields of parser.end()) yield [builder.build(fields)];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const alternative = error.code === 'CSV_MAX_RECORD_SIZE' ? `, or the line is over ${LINE_LIMIT_TEXT}` : '';
    throw createImportError(`A quotation mark on line ${builder.line} is never closed${alternative}.`, error);
  }
}

function parseSample(text, delimiter) {
  const sample = [];
  const builder = new RecordBuilder(1);
  let parserLine = 1;
  function addRecord(fields, { lines }) {
    sample.push({ ...builder.build(fields), parserLine });
    parserLine = lines + 1;
  }
  try {
    parseText(text, { ...PARSER_OPTIONS, delimiter, to: SAMPLE_ROW_COUNT, on_record: addRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // The sample can end inside a quoted field. If the record is really malformed, the full read reports it.
    addRecord(['"'], error);
  }
  return sample;
}

/** Returns the file as one table for each possible delimiter. */
export async function readCsvTables(file) {
  let text = '';
  for await (const chunk of readText(file)) {
    text += chunk;
    if (text.length > 2 * MAX_LINE_BYTES) break;
  }
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    sample: parseSample(text, delimiter),
    readBatches: (firstRecord, onProgress) => readRecordBatches(file, { delimiter, firstRecord, onProgress }),
  }));
}
