@font-face {
  font-family: 'Report Lato';
  font-weight: 400;
  src: url('resource:Lato-Regular.ttf');
}
@font-face {
  font-family: 'Report Lato';
  font-weight: 700;
  src: url('resource:Lato-Bold.ttf');
}
@font-face {
  font-family: 'Report Lato';
  font-weight: 900;
  src: url('resource:Lato-Black.ttf');
}

@page {
  size: letter;
  margin: 46pt 54pt 58pt;
  font-size: 8pt;
  color: #566070;
  @bottom-left {
    content: string(title);
  }
  @bottom-right {
    content: string(page) ' ' counter(page) ' ' string(of) ' ' counter(pages);
    white-space: nowrap;
  }
}

html {
  font:
    10pt/1.35 'Report Lato',
    sans-serif;
  color: #171c24;
  overflow-wrap: break-word;
  /* Some readers cannot search or copy a word that has a ligature. */
  font-variant-ligatures: none;
}
body,
p {
  margin: 0;
}
h1 {
  margin: 20pt 0 0;
  font-size: 25pt;
  font-weight: 900;
  line-height: 1.15;
}
h2 {
  margin: 20pt 0 0;
  padding-bottom: 4pt;
  border-bottom: 1.2pt solid;
  font-size: 13pt;
  font-weight: 900;
  color: #0a5aa8;
}
h3 {
  margin: 10pt 0 0;
  padding: 5pt 8pt;
  border-radius: 5pt;
  background: #f0f3f7;
  font-size: 10.5pt;
  font-weight: 900;
  bookmark-level: none;
}

header {
  display: table;
  width: 100%;
  border-bottom: 2.5pt solid #0a62b5;
  string-set:
    title attr(data-title),
    page attr(data-page),
    of attr(data-of);
}
header > div {
  display: table-cell;
  padding-bottom: 12pt;
  vertical-align: middle;
}
.logo img {
  display: block;
  max-width: 140pt;
  max-height: 46pt;
  margin-right: 12pt;
}
.company {
  width: 100%;
  overflow-wrap: anywhere;
}
.company-name {
  font-size: 15pt;
  font-weight: 900;
}
.edition {
  padding-left: 12pt;
  text-align: right;
  white-space: nowrap;
  color: #566070;
}
.kind {
  font-weight: 900;
  color: #0a5aa8;
}
.subtitle {
  margin-top: 3pt;
  font-size: 12pt;
  font-weight: 700;
  color: #566070;
}

.overview {
  display: flow-root;
  margin-top: 8pt;
}
.facts {
  margin-right: 160pt;
}
.fact {
  display: inline-block;
  width: 160pt;
  margin: 8pt 8pt 0 0;
  vertical-align: top;
}
.label {
  font-size: 8pt;
  font-weight: 700;
  color: #566070;
}
.map {
  float: right;
  width: 160pt;
  margin-top: 8pt;
  padding-bottom: 6pt;
  border-radius: 9pt;
  background: #e6eef8;
  font-size: 8.5pt;
  font-weight: 700;
  text-align: center;
}
.map svg {
  display: block;
  width: 160pt;
  height: 83pt;
  margin-bottom: 3pt;
}
.tiles {
  display: flex;
  gap: 12pt;
  margin-top: 14pt;
}
.tile {
  flex: 1;
  padding: 8pt 12pt 9pt;
  border-radius: 9pt;
  font-size: 9pt;
  font-weight: 700;
}
.tile b {
  display: block;
  font-size: 19pt;
  font-weight: 900;
  line-height: 1.2;
}
.notice {
  margin-top: 10pt;
  padding: 8pt 12pt;
  border-radius: 9pt;
  font-weight: 900;
}

.answer {
  padding: 5pt 0;
  border-bottom: 0.5pt solid #dde2ea;
}
/* A step leaves no single answer at the end or the start of a page. */
section > h2 + .answer:not(:last-child) {
  break-after: avoid;
}
section > .answer:last-child {
  break-before: avoid;
}
.line {
  display: flow-root;
  break-inside: avoid;
}
.value {
  float: right;
  margin-left: 16pt;
  font-weight: 700;
  white-space: nowrap;
}
.paragraph {
  margin-top: 3pt;
}
.pill {
  display: inline-block;
  padding: 0.5pt 7pt;
  border-radius: 7pt;
  font-size: 9pt;
  font-weight: 900;
}
.note {
  margin-top: 4pt;
  padding: 1pt 0 1pt 7pt;
  border-left: 2pt solid #c3cad6;
  font-size: 9.5pt;
  color: #475161;
}
.follow-up {
  break-inside: avoid;
}

.columns {
  display: table;
  width: 100%;
  table-layout: fixed;
  break-inside: avoid;
}
.columns > div {
  display: table-cell;
  vertical-align: top;
}
.sidebar {
  padding-left: 18pt;
}
.sidebar .photos {
  margin-right: -6pt;
  text-align: right;
}
.photos {
  orphans: 1;
  widows: 1;
}
figure {
  position: relative;
  display: inline-block;
  margin: 6pt 6pt 0 0;
  vertical-align: top;
  text-align: left;
  font-size: 7.5pt;
  color: #566070;
}
figure img,
.missing-photo {
  display: block;
  border-radius: 5pt;
}
figcaption {
  margin-top: 3pt;
}
figcaption b {
  display: block;
  font-size: 8.5pt;
  color: #171c24;
}
.markup {
  position: absolute;
  top: 0;
  left: 0;
}
.markup-text {
  position: absolute;
  width: 200pt;
  margin: -0.9em 0 0 -100pt;
  line-height: 1.1;
  text-align: center;
  white-space: nowrap;
}
.markup-text span {
  padding: 0 0.2em;
  border-radius: 0.2em;
  background: #171c24cc;
  font-weight: 900;
}
.missing-photo {
  background: #f0f3f7;
  font-size: 9pt;
  line-height: 120pt;
  text-align: center;
}

table {
  width: 100%;
  table-layout: fixed;
  border-spacing: 0;
  font-size: 9.5pt;
}
.instance-row {
  break-inside: avoid;
}
th,
td {
  padding: 5pt 4pt;
  text-align: left;
  vertical-align: top;
}
th {
  box-sizing: border-box;
  vertical-align: bottom;
  background: #f0f3f7;
  font-size: 8pt;
  color: #566070;
}
td {
  border-top: 0.5pt solid #c3cad6;
}
.instance {
  font-weight: 700;
}
.number-cell,
.measure-cell,
.calculated-cell {
  padding-right: 9pt;
  padding-left: 0;
  text-align: right;
}
.details {
  padding-top: 0;
  border-top: none;
  font-size: 9pt;
}
.details .answer {
  padding: 2pt 0;
  border-bottom: none;
}
.totals {
  break-before: avoid;
  background: #e1effd;
  font-weight: 900;
  color: #0a5aa8;
}

.keep-with-next {
  break-after: avoid;
}
.text {
  white-space: pre-line;
}
.muted {
  color: #566070;
}
.bad {
  color: #b42318;
}
.red {
  background: #fde6e4;
  color: #b42318;
}
.green {
  background: #ddf5e5;
  color: #11692f;
}
.blue {
  background: #e1effd;
  color: #0a5aa8;
}
.gray {
  background: #e8ebf0;
  color: #475161;
}
