import { amountText, parseAmount, toMinor } from '../../basics/money';
import { field } from '../../schemas';

const EXAMPLE_AMOUNT = 24.9;

/** A blank field is no amount. An unreadable one is an error, never 0. */
export function readAmount(
  text: string,
  currency: string,
  locale: string,
  times = 1,
): { amountMinor: number | null; error?: string } {
  if (text.trim() === '') return { amountMinor: null };
  const typed = parseAmount(text, currency, locale);
  if (typed === null) {
    const example = toMinor(EXAMPLE_AMOUNT, currency);
    const error = `Enter an amount such as ${amountText(example, currency, locale)}`;
    return { amountMinor: null, error };
  }
  const amountMinor = typed * times;
  const { error } = field.amountMinor.safeParse(amountMinor);
  return error
    ? { amountMinor: null, error: error.issues[0]?.message }
    : { amountMinor };
}
