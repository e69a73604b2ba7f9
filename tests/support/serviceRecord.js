import { createI18n } from '../../src/i18n';
import { createFormatters } from '../../src/i18n/formatters';
import { createSeaTimeFormatters } from '../../src/i18n/seaTimeFormatters';
import { addDays } from '../../src/lib/dates';
import { getDocumentName } from '../../src/lib/documents';
import { calculateSeaTime } from '../../src/lib/seaTime';
import { buildServiceRecordHtml } from '../../src/lib/serviceRecordHtml';

const today = '2027-01-11';

/** Contracts of 100 days, the latest first. getFields(index) overrides the fields of each. */
export function createContracts(count, getFields = () => {}) {
  return Array.from({ length: count }, (_, index) => ({
    id: `contract-${index}`,
    vesselName: `MV Teluk ${index}`,
    vesselType: 'Bulk carrier',
    rank: 'Second Officer',
    signOn: addDays(today, -150 * (index + 1)),
    signOff: addDays(today, -150 * (index + 1) + 99),
    ...getFields(index),
  }));
}

export function createCertificate({ extracted, ...fields } = {}) {
  return {
    type: 'other',
    status: 'verified',
    title: 'Advanced fire fighting',
    extracted: { number: 'AFF-1', authority: 'Ditjen Hubla', expiryDate: '2030-01-01', ...extracted },
    ...fields,
  };
}

export function buildRecordHtml({ profile, contracts = [], documents = [], language = 'en' }) {
  const t = createI18n(language).getFixedT(language);
  const { formatDate } = createFormatters({ t, language, timeZone: 'UTC', today });
  return buildServiceRecordHtml({
    profile: { fullName: 'Rizky Pratama', ...profile },
    seaTime: calculateSeaTime(contracts, today),
    documents,
    today,
    language,
    formatters: {
      t,
      formatDate,
      ...createSeaTimeFormatters({ t, formatDate }),
      getDocumentName: (document) => getDocumentName(document, t),
    },
  });
}
