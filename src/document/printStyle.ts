/** A4, in millimetres. */
export const PAGE = { width: 210, height: 297, margin: 15 } as const;

// Meaning is carried by rules and weight, never by a fill, so a mono printer loses nothing.
export const PRINT_STYLE = `
@page { size: A4; margin: ${PAGE.margin}mm; }
:root { --ink: #18181b; --soft: #52525b; --rule: #d4d4d8; --accent: #e11d48; --open: #fde68a; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  color: var(--ink); background: #fff; overflow-wrap: break-word;
  font: 10pt/1.45 -apple-system, Roboto, "Segoe UI", "Noto Sans", sans-serif;
}
:lang(ar), :lang(hi), :lang(th) { line-height: 1.65; }
@media screen { body { max-width: ${PAGE.width}mm; margin: auto; padding: ${PAGE.margin}mm; } }
ol, ul { list-style: none; }
li, tr, .hook { break-inside: avoid; page-break-inside: avoid; }
mark { color: inherit; background: var(--open); border-radius: 2pt; }
.written { white-space: pre-wrap; overflow-wrap: anywhere; }
.time { white-space: nowrap; font-variant-numeric: tabular-nums; }
.soft { color: var(--soft); }

h1 { font-size: 20pt; line-height: 1.25; margin-bottom: 2mm; }
.facts { display: flex; flex-wrap: wrap; column-gap: 6mm; font-weight: 600; }
.notice { margin-top: 3mm; padding: 1.5mm 3mm; border: 0.75pt solid var(--rule); font-size: 9pt; }
.notice li { margin-top: 1mm; }

section { margin-top: 6mm; }
h2 {
  font-size: 12pt; padding-bottom: 1mm; margin-bottom: 2mm; border-bottom: 1.5pt solid;
  break-after: avoid; page-break-after: avoid;
}
#hook h2 { color: var(--accent); }
.hook, .scenes li { display: flex; align-items: baseline; gap: 4mm; }
.when { flex: none; min-width: 22mm; }
.what { flex: 1; min-width: 0; }
.spoken { font-size: 15pt; font-weight: 700; margin-bottom: 1mm; }

.timeline { display: flex; gap: 0.6mm; margin-top: 3mm; break-after: avoid; }
.timeline span {
  flex-basis: 0; overflow: hidden; white-space: nowrap; border-top: 2mm solid var(--soft);
  color: var(--soft); font-size: 8pt; text-align: center;
}
.timeline span:first-child { border-color: var(--accent); }
.scenes li { padding: 1.5mm 0; }
.scenes li + li { border-top: 0.5pt solid var(--rule); }
.heading { display: flex; gap: 1.5mm; font-weight: 700; }

table { width: 100%; border-collapse: separate; border-spacing: 0; }
thead { display: table-header-group; break-inside: avoid; break-after: avoid; }
th, td { padding: 1.8mm 0; text-align: start; vertical-align: baseline; }
th + th, td + td { padding-inline-start: 3.5mm; }
th { padding-top: 0; color: var(--soft); font-size: 8.5pt; white-space: nowrap; }
td { border-top: 0.5pt solid var(--rule); }
.opens-scene td { border-top: 0.75pt solid var(--ink); }
td.shot { width: 5%; font-size: 12pt; font-weight: 700; }
td.scene { width: 15%; font-size: 8.5pt; }
td.framing { width: 13%; font-size: 9pt; font-weight: 600; }
td.action { width: 31%; }
td.line { width: 36%; font-size: 10.5pt; font-weight: 600; }

.pair { display: flex; gap: 8mm; break-inside: avoid; }
.pair section { flex: 1; min-width: 0; }
.items li { display: flex; align-items: baseline; gap: 2.5mm; padding: 0.7mm 0; }
.checkbox { flex: none; position: relative; top: 0.7mm; width: 4mm; height: 4mm; border: 1pt solid; }
.checkbox[aria-checked="true"]::after {
  content: ""; position: absolute; left: 1.1mm; top: 0.2mm; width: 1mm; height: 2mm;
  border: solid; border-width: 0 1.5pt 1.5pt 0; transform: rotate(45deg);
}
.tags { font-weight: 600; word-spacing: 1.5mm; }
`;
