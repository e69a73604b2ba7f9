import { selectServiceRecordRows } from './serviceRecord';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const LONG_NAME_LENGTH = 40;
// The page holds about this many characters of table text across; longer text takes two smaller lines in its cell.
const CHARACTERS_PER_LINE = 112;

// Every block has a bounded height, and their sum is below the 1,052 px in which WebKit lays out an A4 page.
const STYLE_SHEET = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 10px/18px -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #0A0A0A; background: #FFFFFF }
main { max-height: 1040px; padding: 32px 40px 0; overflow: hidden }
.clamped { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
  overflow-wrap: anywhere; text-align: left }
.overline, h2 { font-size: 9px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; color: #0033A0 }
h1 { font-size: 26px; line-height: 32px; max-height: 64px; letter-spacing: -0.4px }
h1.long { font-size: 15px; line-height: 20px; -webkit-line-clamp: 3 }
.identity { max-height: 30px; line-height: 15px; color: #4B5563 }
.facts { display: flex; height: 48px; margin-top: 8px; padding: 6px 12px; border-radius: 6px; background: #F1F3F5 }
.facts div { flex: 1; white-space: nowrap; color: #4B5563 }
.facts b { display: block; font-size: 13px; color: #0A0A0A }
.totals { display: flex; justify-content: space-between }
.totals section { width: 48% }
h2 { height: 28px; padding-top: 10px; border-bottom: 1px solid #0A0A0A }
.row { display: flex; align-items: center; height: 20px; border-bottom: 1px solid #E5E7EB; overflow: hidden }
.row div { padding-right: 6px; line-height: 16px; -webkit-line-clamp: 1 }
.row .long { font-size: 8px; line-height: 9px; -webkit-line-clamp: 2 }
.row .number { padding-right: 0; text-align: right; font-variant-numeric: tabular-nums }
.header { font-weight: 700; color: #4B5563 }
.summary { font-style: italic; background: #F1F3F5 }
footer { margin-top: 10px; font-size: 8px; line-height: 11px; color: #4B5563 }`;

function escapeHtml(text) {
  return String(text ?? '').replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

/** A cell is { text, width, isNumber? }, where width is a percentage of the table, itself pageFraction of the page. */
function renderRow(cells, { className = '', pageFraction = 1 } = {}) {
  const renderCell = ({ text, width, isNumber }) => {
    const isLong = !isNumber && String(text ?? '').length > (CHARACTERS_PER_LINE * pageFraction * width) / 100;
    const classNames = ['clamped', isLong && 'long', isNumber && 'number'].filter(Boolean).join(' ');
    return `<div dir="auto" class="${classNames}" style="width:${width}%">${escapeHtml(text)}</div>`;
  };
  return `<div class="row ${className}">${cells.map(renderCell).join('')}</div>`;
}

function renderSummaryRow(text, number = '') {
  const cells = [
    { text, width: 88 },
    { text: number, width: 12, isNumber: true },
  ];
  return renderRow(cells, { className: 'summary' });
}

/** A column is { title, width, isNumber?, getText }. */
function renderTable({ title, columns, entries, summaryRow, pageFraction }) {
  const renderCells = (getText, className) =>
    renderRow(
      columns.map((column) => ({ ...column, text: getText(column) })),
      { className, pageFraction },
    );
  const headerRow = columns[0].title ? renderCells((column) => column.title, 'header') : '';
  const rows = entries.map((entry) => renderCells((column) => column.getText(entry)));
  return `<section><h2>${escapeHtml(title)}</h2>${headerRow}${rows.join('')}${summaryRow || ''}</section>`;
}

function renderTotals(title, { listed, omitted, omittedDayCount }, { t, formatDays }) {
  const otherGroups = {
    name: t('serviceRecord.otherGroups', { count: omitted.length }),
    creditedDayCount: omittedDayCount,
  };
  return renderTable({
    title,
    pageFraction: 0.48,
    columns: [
      { width: 76, getText: ({ name }) => name },
      { width: 24, isNumber: true, getText: ({ creditedDayCount }) => formatDays(creditedDayCount) },
    ],
    entries: omitted.length > 0 ? [...listed, otherGroups] : listed,
  });
}

function renderContracts({ listed, omitted, omittedDayCount }, { t, formatDate, formatCount }) {
  const createColumn = (name, width, getText = (contract) => contract[name]) => ({
    title: t(`serviceRecord.${name}`),
    width,
    getText,
  });
  const formatCreditedDays = ({ dayCount, creditedDayCount }) =>
    `${creditedDayCount < dayCount ? '* ' : ''}${formatCount(creditedDayCount)}`;
  const summaryText =
    omitted.length > 0 &&
    t('serviceRecord.earlierContracts', { count: omitted.length, date: formatDate(omitted.at(-1).signOn) });

  return renderTable({
    title: t('seaTime.title'),
    columns: [
      createColumn('vesselName', 29),
      createColumn('vesselType', 20),
      createColumn('rank', 20),
      createColumn('signOn', 12, ({ signOn }) => formatDate(signOn)),
      createColumn('signOff', 12, ({ signOff }) => (signOff ? formatDate(signOff) : t('serviceRecord.onBoard'))),
      { ...createColumn('days', 7, formatCreditedDays), isNumber: true },
    ],
    entries: listed,
    summaryRow: summaryText
      ? renderSummaryRow(summaryText, formatCount(omittedDayCount))
      : listed.length === 0 && renderSummaryRow(t('seaTime.empty')),
  });
}

function renderCertificates({ listed, omitted }, { t, formatDate, getDocumentName }) {
  function formatExpiry({ extracted: { expiryDate }, isExpired }) {
    if (!expiryDate) {
      return t('serviceRecord.neverExpires');
    }
    return isExpired ? t('serviceRecord.expired', { date: formatDate(expiryDate) }) : formatDate(expiryDate);
  }

  return renderTable({
    title: t('serviceRecord.certificates'),
    columns: [
      { title: t('serviceRecord.certificate'), width: 32, getText: getDocumentName },
      { title: t('serviceRecord.number'), width: 20, getText: ({ extracted }) => extracted.number },
      { title: t('serviceRecord.authority'), width: 29, getText: ({ extracted }) => extracted.authority },
      { title: t('serviceRecord.expiry'), width: 19, getText: formatExpiry },
    ],
    entries: listed,
    summaryRow:
      omitted.length > 0
        ? renderSummaryRow(t('serviceRecord.moreCertificates', { count: omitted.length }))
        : listed.length === 0 && renderSummaryRow(t('serviceRecord.noCertificates')),
  });
}

function renderHeader(profile, seaTime, { t, formatDate, formatDays, formatDuration }) {
  const { fullName, rank, nationality, birthDate, phone, email } = profile;
  const identity = [rank, nationality, birthDate && `${t('profile.born')} ${formatDate(birthDate)}`, phone, email];
  const facts = [
    [t('seaTime.total'), `${formatDays(seaTime.totalDayCount)} (${formatDuration(seaTime.totalDayCount)})`],
    ...seaTime.revalidationRoutes.map(({ id, dayCount }) => [t(`serviceRecord.windows.${id}`), formatDays(dayCount)]),
  ];
  return `<p class="overline">${escapeHtml(t('serviceRecord.title'))}</p>
<h1 dir="auto" class="clamped${fullName.length > LONG_NAME_LENGTH ? ' long' : ''}">${escapeHtml(fullName)}</h1>
<p class="clamped identity">${identity
    .filter(Boolean)
    .map((text) => `<bdi>${escapeHtml(text)}</bdi>`)
    .join(' · ')}</p>
<div class="facts">${facts.map(([label, value]) => `<div>${escapeHtml(label)}<b>${escapeHtml(value)}</b></div>`).join('')}</div>`;
}

/**
 * Returns a one-page HTML document of sea service and verified certificates. It receives no pay data.
 * formatters is { t, formatDate, formatCount, formatDays, formatDuration, getDocumentName }.
 */
export function buildServiceRecordHtml({ profile, seaTime, documents, today, language, formatters }) {
  const { t, formatDate } = formatters;
  const rows = selectServiceRecordRows({ seaTime, documents, today });
  const footnotes = [
    rows.contracts.listed.some(({ dayCount, creditedDayCount }) => creditedDayCount < dayCount) &&
      t('serviceRecord.overlapNote'),
    t('seaTime.method'),
    t('serviceRecord.disclaimer', { date: formatDate(today) }),
  ];
  const totals = `<div class="totals">
${renderTotals(t('seaTime.byRank'), rows.totalsByRank, formatters)}
${renderTotals(t('seaTime.byVesselType'), rows.totalsByVesselType, formatters)}
</div>`;

  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(t('serviceRecord.title'))}</title><style>${STYLE_SHEET}</style></head><body><main>
${renderHeader(profile, seaTime, formatters)}
${seaTime.totalDayCount > 0 ? totals : ''}
${renderContracts(rows.contracts, formatters)}
${renderCertificates(rows.certificates, formatters)}
<footer>${escapeHtml(footnotes.filter(Boolean).join(' '))}</footer>
</main></body></html>`;
}
