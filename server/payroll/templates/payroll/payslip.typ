// The input is built by payroll/pdf.py.
#let payslip = json(bytes(sys.inputs.payslip))
#let wording = payslip.wording

#let accent = rgb("#0033A0")
#let muted = rgb("#646B78")
#let border = 0.6pt + rgb("#E5E7EB")

// A word wider than its column would overflow it, so a very long one gets break opportunities.
#show regex("[\p{Latin}\p{Cyrillic}\p{Greek}\d_]{25,}"): word => word.text.clusters().join(sym.zws)

// Isolates the direction of a value, so that an Arabic name does not reorder the text beside it.
#let isolate-text(value) = "\u{2068}" + value + "\u{2069}"

#let format-caption(value, fill: muted) = text(size: 7.5pt, weight: 600, tracking: 0.6pt, fill: fill, upper(value))

#let format-section(title, total-label, section) = table(
  columns: (1fr, auto),
  align: (left, right),
  inset: (x, y) => (y: 6.5pt, left: if x == 1 { 16pt } else { 0pt }, right: 0pt),
  stroke: (x, y) => (bottom: if y == 0 { 1pt + accent } else { border }),
  table.header(format-caption(title, fill: accent), format-caption(payslip.currency)),
  ..section.lines.map(line => (line.label, line.amount)).flatten(),
  table.footer(repeat: false, strong(total-label), strong(section.total)),
)

#set document(title: wording.title + " " + payslip.period, author: payslip.company_name)
#set text(
  font: (
    "Noto Sans",
    "Noto Sans Arabic",
    "Noto Sans Devanagari",
    "Noto Sans CJK SC",
  ),
  size: 10pt,
  lang: payslip.language,
  number-width: "tabular",
  fill: rgb("#0A0A0A"),
)
#set table.cell(breakable: false)
#set page(
  paper: "a4",
  margin: (x: 20mm, top: 20mm, bottom: 26mm),
  footer: context text(size: 8pt, fill: muted, grid(
    columns: (1fr, auto),
    column-gutter: 16pt,
    [#isolate-text(payslip.full_name) · #payslip.period],
    [#wording.page #counter(page).display("1 / 1", both: true)],
  )),
)

#grid(
  columns: (1fr, auto),
  column-gutter: 24pt,
  align: (left + bottom, right + bottom),
  stack(
    spacing: 12pt,
    text(size: 11pt, weight: 600, fill: accent, payslip.company_name),
    text(size: 26pt, weight: 700, wording.title),
  ),
  text(size: 14pt, weight: 600, payslip.period),
)

#v(8pt)
#block(width: 100%, inset: 14pt, radius: 6pt, stroke: border, fill: rgb("#F8F9FA"), {
  stack(spacing: 8pt, format-caption(wording.seafarer), text(size: 14pt, weight: 600, payslip.full_name))
  v(2pt)
  grid(
    columns: (90pt, 1fr),
    row-gutter: 9pt,
    ..payslip.details.map(detail => (text(fill: muted, detail.label), detail.value)).flatten(),
  )
})

#v(6pt)
#format-section(wording.earnings, wording.total_earnings, payslip.earnings)
#v(6pt)
#format-section(wording.deductions, wording.total_deductions, payslip.deductions)
#v(10pt)

#block(breakable: false, {
  block(width: 100%, inset: 16pt, radius: 6pt, fill: accent, text(fill: white, grid(
    columns: (1fr, auto),
    align: horizon,
    text(size: 12pt, weight: 600, wording.net),
    text(size: 18pt, weight: 700, payslip.currency + " " + payslip.net),
  )))
  text(size: 8.5pt, fill: muted, wording.contact)
})
