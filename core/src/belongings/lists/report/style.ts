import { type Markup, markup } from './markup';

/** System fonts only: the phone has one for every script that it can type. */
export const STYLE = markup`<style>
@page {
  size: A4;
  margin: 16mm 14mm 18mm;
  @bottom-left { font: 8pt sans-serif; color: #6c6c70; }
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 8pt sans-serif;
    color: #6c6c70;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 9pt/1.35 -apple-system, Roboto, 'Noto Sans', sans-serif;
  color: #111;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.kind {
  color: #5756ce;
  font-size: 9pt;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
h1 { font-size: 24pt; line-height: 1.2; margin: 2pt 0 4pt; }
h2 { font-size: 16pt; }
.quiet { color: #6c6c70; }
small { display: block; font-size: 8pt; font-weight: 400; color: #6c6c70; }
small.papers { color: #5756ce; }
.number { white-space: nowrap; }
.cover { break-after: page; }
.cover .basis { margin-top: 12pt; }
.policy { display: flex; gap: 16pt; margin-top: 14pt; padding-top: 12pt; border-top: 0.5pt solid #d8d8dc; }
.policy div { flex: auto; font-size: 10.5pt; white-space: pre-line; }
.figures { display: flex; gap: 8pt; margin: 14pt 0 8pt; }
.figures div { flex: auto; padding: 9pt 11pt; border-radius: 7pt; background: #f2f2f6; }
.figures b { display: block; font-size: 14pt; }
.figures b + b { font-size: 9.5pt; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
table.short { break-inside: avoid; }
tr { break-inside: avoid; }
th, td { padding: 5pt 0 5pt 7pt; text-align: left; vertical-align: middle; }
th:first-child, td:first-child { padding-left: 0; }
th { font-size: 7.5pt; font-weight: 600; color: #6c6c70; }
.title th { padding: 16pt 0 0; font-size: 13pt; font-weight: 700; color: #111; }
.title span { font-size: 9pt; font-weight: 400; margin-left: 6pt; }
.headings th { border-bottom: 1pt solid #5756ce; }
td { border-bottom: 0.5pt solid #d8d8dc; }
td b { font-weight: 600; }
.amount { text-align: right; font-variant-numeric: tabular-nums; }
.subtotal { break-before: avoid; }
.subtotal td { border: 0; font-weight: 700; vertical-align: top; }
.picture {
  display: block;
  width: 44pt;
  height: 44pt;
  border-radius: 5pt;
  background: #f5f1ea;
  overflow: hidden;
}
img { display: block; width: 100%; height: 100%; object-fit: contain; }
.tick { display: block; width: 12pt; height: 12pt; border: 1pt solid #8e8e92; border-radius: 3pt; }
.tick path { fill: none; stroke: #5756ce; stroke-width: 1.8; }
.signed { padding-top: 14pt; break-inside: avoid; }
.signed div { display: flex; gap: 24pt; padding-top: 36pt; }
.signed small { flex: 1; padding-top: 4pt; border-top: 0.5pt solid #111; }
.appendix { break-before: page; }
figure { display: inline-block; width: 50%; padding-top: 12pt; vertical-align: top; break-inside: avoid; }
figure:nth-child(odd) { padding-right: 8pt; }
figure:nth-child(even) { padding-left: 8pt; }
figcaption > * { display: block; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
figure img { height: 315pt; margin-top: 4pt; border: 0.5pt solid #d8d8dc; }
</style>`;

/** Names each page's report. Every character is escaped, so none can end the string. */
export function footer(text: string): Markup {
  const escaped = Array.from(
    text,
    sign => `\\${sign.codePointAt(0)?.toString(16)} `,
  );
  return markup`<style>@page { @bottom-left { content: '${escaped}'; } }</style>`;
}
