/** For a picture at the top of a card: it hides the separator of the row below. */
export const OVER_FIRST_ROW = { zIndex: 1, marginBottom: -1 };
