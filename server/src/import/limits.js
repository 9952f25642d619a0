export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 10_240 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 250 * MEGABYTE;
// The workbook library slows down with the square of the row count, and overflows its stack near a million rows.
export const MAX_SHEET_ROWS = 500_000;
export const MAX_WORKBOOK_CELLS = 30_000_000;
export const MAX_LINE_BYTES = MEGABYTE;
export const MAX_ROWS_ABOVE_HEADER = 100;
export const MAX_DIMENSIONS = 6;
export const MAX_DIMENSION_NAME_LENGTH = 100;
export const MAX_DIMENSION_VALUES = 50_000;
export const MAX_VALUE_LENGTH = 300;
export const MAX_INTEGER_DIGITS = 15;
export const MAX_FRACTION_DIGITS = 40;
export const MAX_DAILY_ORDERS = 1_000_000_000;
export const MIN_DATE = '1980-01-01';

// The rows that are read to find the header and the usual shape of a row.
export const SAMPLE_ROW_COUNT = MAX_ROWS_ABOVE_HEADER + 200;
