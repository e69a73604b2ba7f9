import { documentWrites } from './documents';
import { formWrites } from './forms';
import { noticeWrites } from './notices';
import { payrollWrites } from './payroll';
import { profileWrites } from './profile';
import { vacancyWrites } from './vacancies';

/**
 * Every kind of write, by type. Types and payloads are stored on phones: never rename one without a migration.
 *   getRecordKey  (payload) => key; items with the same key are sent in order
 *   send          (api, payload, { config, item, files, reportProgress, saveCheckpoint }) => result;
 *                 config holds the idempotencyKey and the abort signal for the API client
 *   successCodes  optional: error codes that leave nothing to send or correct; they count as a result of null
 *   resource      optional: the cached resource that applyResult updates
 *   applyResult   (data, result, payload) => data
 *   supersedes    optional: the types of earlier unsent items of the record that this write makes obsolete
 *   describe      (payload, t) => { icon, title, screen, params }: its row in the outbox, and where it is corrected
 */
export const WRITES = {
  ...documentWrites,
  ...formWrites,
  ...noticeWrites,
  ...payrollWrites,
  ...profileWrites,
  ...vacancyWrites,
};
