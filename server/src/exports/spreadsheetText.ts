const MONTH_NAME =
  '(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|ene|abr|ago|dic|' +
  'january|february|march|april|june|july|august|september|october|november|december|' +
  'enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre)';

const convertiblePatterns = [
  // A formula. The full-width signs start one in East Asian locales.
  /^[\s=+\-@＝＋－＠]/,
  // A number, date, time, percentage or price: 007, 1e5, 10/20, 8 pm, $5.
  /^[($€£.,]*\d[\d\s.,:/%()$€£e+-]*([ap]m?)?$/,
  new RegExp(
    `^(\\d+[\\s/-]*${MONTH_NAME}[\\d\\s,/-]*|${MONTH_NAME}[\\s./-]*\\d[\\d\\s,/-]*)$`,
  ),
  /^(true|false|verdadero|falso)$/,
];
const CONVERTIBLE_TEXT = new RegExp(
  convertiblePatterns.map(({source}) => source).join('|'),
  'i',
);

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export const escapeSpreadsheetText = (text: string): string =>
  CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
