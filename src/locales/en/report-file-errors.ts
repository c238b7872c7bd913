export const reportFileErrors = {
  report_empty: 'This file has no creator rows. Check that you exported the right month.',
  report_unsupported_format: "This isn't a CSV or XLSX file. Save it as one and try again.",
  report_corrupt: 'This workbook is damaged or incomplete. Download or export it again.',
  report_password_protected: 'This workbook has a password. Save a copy without one and try again.',
  report_unbalanced_quote:
    'Row {{rowNumber}} has a stray quotation mark ("). Remove it and try again.',
  report_several_sheets:
    'More than one sheet looks like a report ({{sheetNames}}). Save the one you need as its own file.',
  report_several_months:
    'This report runs from {{firstMonth, month}} to {{lastMonth, month}}. Export one month at a time.',
  report_rolling_period:
    'This "Manage creators" export covers the last 30 days, not a month. In Backstage, export "Creator data" for the month instead.',
  report_too_many_rows:
    'This file has more than {{maxRowCount, integer}} rows, which is the limit.',
  report_too_many_columns:
    "This file has more than {{maxColumnCount, integer}} columns. Remove those you don't need.",
  report_too_many_cells:
    'This workbook has more than {{maxCellCount, integer}} cells. Remove other sheets, or save the report as CSV.',
  report_range_too_large:
    'A sheet spans {{range}}, past the limit of {{maxRowCount, integer}} rows and {{maxColumnCount, integer}} columns. Copy the report into a new workbook.',
  report_unpacked_too_large:
    'This workbook holds more than {{maxMegabytes}} MB of data. Remove other sheets, or save the report as CSV.',
  report_parse_timeout:
    'Reading this file took more than {{maxSeconds}} seconds. Remove other sheets, or save the report as CSV.',
  report_out_of_memory:
    'This file needs more than {{maxMegabytes}} MB of memory to read. Remove other sheets, or save the report as CSV.',
  report_parser_busy: 'The server is busy reading other reports. Try again in a minute.',
}
