import { getExpiry } from './expiry';
import { sumCreditedDays } from './seaTime';

// Row counts for which the layout of serviceRecordHtml.js fits one A4 page.
export const MAX_TABLE_ROW_COUNT = 28;
const MIN_CERTIFICATE_ROW_COUNT = 11;
const MAX_TOTAL_ROW_COUNT = 5;

// In order of importance to an employer. Passports and visas are not certificates, and their numbers stay private.
const CERTIFICATE_TYPES = ['coc', 'coe', 'seaman_book', 'medical', 'stcw_basic', 'other'];

/** Returns { listed, omitted }. When entries exceed maxRowCount, one row is left for a summary of the omitted. */
function limitRows(entries, maxRowCount) {
  const listedCount = entries.length > maxRowCount ? maxRowCount - 1 : entries.length;
  return { listed: entries.slice(0, listedCount), omitted: entries.slice(listedCount) };
}

function selectCertificates(documents, today) {
  return documents
    .filter(({ type, status, archivedAt }) => status === 'verified' && !archivedAt && CERTIFICATE_TYPES.includes(type))
    .map((document) => ({
      ...document,
      isExpired: getExpiry(document.extracted.expiryDate, today).state === 'expired',
    }))
    .sort(
      (left, right) =>
        left.isExpired - right.isExpired ||
        CERTIFICATE_TYPES.indexOf(left.type) - CERTIFICATE_TYPES.indexOf(right.type),
    );
}

/** Chooses the rows of the one-page record. seaTime is the result of calculateSeaTime. */
export function selectServiceRecordRows({ seaTime, documents, today }) {
  const contracts = seaTime.contracts.filter(({ dayCount }) => dayCount > 0);
  const certificates = selectCertificates(documents, today);
  // An empty table takes one row, for the text that says so.
  const certificateRowCount = Math.min(
    Math.max(1, certificates.length),
    Math.max(MIN_CERTIFICATE_ROW_COUNT, MAX_TABLE_ROW_COUNT - Math.max(1, contracts.length)),
  );
  const limitWithDays = (entries, maxRowCount) => {
    const rows = limitRows(entries, maxRowCount);
    return { ...rows, omittedDayCount: sumCreditedDays(rows.omitted) };
  };

  return {
    contracts: limitWithDays(contracts, MAX_TABLE_ROW_COUNT - certificateRowCount),
    certificates: limitRows(certificates, certificateRowCount),
    totalsByRank: limitWithDays(seaTime.totalsByRank, MAX_TOTAL_ROW_COUNT),
    totalsByVesselType: limitWithDays(seaTime.totalsByVesselType, MAX_TOTAL_ROW_COUNT),
  };
}
