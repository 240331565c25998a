/** Only this module makes markup, so the owner's text can never become any. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

export type Content = Markup | string | false | null | undefined | Content[];

function render(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
  }
  return content instanceof Markup
    ? content.source
    : content.map(render).join('');
}

/** A template whose values are escaped, unless they are markup themselves. */
export function markup(
  parts: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return new Markup(
    parts.reduce((source, part, at) => source + render(values[at - 1]) + part),
  );
}

/** Isolated, so that an Arabic name does not reorder the words around it. */
export function typed(text: string | null): Content {
  return text && markup`<bdi>${text}</bdi>`;
}

export function joined(parts: Content[], between: Content): Content[] {
  return parts.filter(Boolean).map((part, at) => [at > 0 && between, part]);
}
