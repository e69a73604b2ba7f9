import { fetchAssignments, fetchHealthRecords } from '../services/assignments';
import { fetchCompany } from '../services/company';
import { fetchDocuments } from '../services/documents';
import { fetchForms } from '../services/forms';
import { fetchFinanceItems, fetchPayslips } from '../services/payroll';
import { fetchProfile, fetchSeaService } from '../services/profile';
import { fetchVacancies } from '../services/vacancies';
import { fetchLoadedNotices } from './noticePages';

/**
 * One entry per key of resourceVersions in GET /me.
 *   flag         the feature flag that permits it
 *   fetch        (api, { signal }, cachedData) => data
 *   isPersisted  prefetched and kept on disk; otherwise fetched when shown and held in memory only
 */
export const RESOURCES = {
  profile: { flag: 'profile', fetch: fetchProfile, isPersisted: true },
  seaService: { flag: 'profile', fetch: fetchSeaService, isPersisted: true },
  documents: { flag: 'documents', fetch: fetchDocuments, isPersisted: true },
  forms: { flag: 'tasks', fetch: fetchForms, isPersisted: true },
  assignments: { flag: 'joining', fetch: fetchAssignments, isPersisted: true },
  healthRecords: { flag: 'health', fetch: fetchHealthRecords, isPersisted: true },
  notices: { flag: 'notices', fetch: fetchLoadedNotices, isPersisted: true },
  vacancies: { flag: 'vacancies', fetch: fetchVacancies, isPersisted: true },
  finance: { flag: 'finance', fetch: fetchFinanceItems, isPersisted: true },
  payslips: { flag: 'payslip', fetch: fetchPayslips, isPersisted: false },
  company: { flag: null, fetch: fetchCompany, isPersisted: true },
};

export function getResourceKey(name) {
  return ['resource', name];
}

export function isResourcePermitted(name, featureFlags) {
  const { flag } = RESOURCES[name];
  return flag === null || featureFlags.includes(flag);
}
