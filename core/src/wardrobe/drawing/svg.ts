import { kebabCase } from 'es-toolkit/string';

/** Attributes have React's names, so that a phone draws one without parsing it. */
export interface SvgNode {
  tag:
    | 'svg'
    | 'defs'
    | 'g'
    | 'use'
    | 'path'
    | 'ellipse'
    | 'pattern'
    | 'linearGradient'
    | 'radialGradient'
    | 'stop';
  attributes: Record<string, string | number>;
  children: SvgNode[];
}

export function node(
  tag: SvgNode['tag'],
  attributes: SvgNode['attributes'],
  children: SvgNode[] = [],
): SvgNode {
  return { tag, attributes, children };
}

const HYPHENATED = /^(fill|stroke|stop)[A-Z]/;

export function markup({ tag, attributes, children }: SvgNode): string {
  const written = Object.entries(attributes).map(
    ([name, value]) =>
      ` ${HYPHENATED.test(name) ? kebabCase(name) : name}="${value}"`,
  );
  return `<${tag}${written.join('')}>${children.map(markup).join('')}</${tag}>`;
}
