/** "$ -" is how a spreadsheet's accounting format shows an empty amount. */
const NOTHING =
  /^([-–—?]*|[$€£] *-|- *€|\[\]|#?n\/?a|none|null|nan|unknown|tbd|not (available|applicable)|(0001-01-01|1899-12-3[01]).*)$/i;

/** Whether a cell is empty, or says that there is nothing to put in it. */
export function isBlank(cell: string): boolean {
  return NOTHING.test(cell);
}
