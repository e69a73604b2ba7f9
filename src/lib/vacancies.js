import { countDaysBetween } from './dates';
import { normalizeText } from './text';

const MAX_CLOSING_DAY_COUNT = 7;

/** A vacancy is closed on closesAt itself. */
export function isVacancyOpen(vacancy, today) {
  return today < vacancy.closesAt;
}

/** Returns 'applied', 'waiting', 'closed', 'closing' or 'open'. write is the vacancy's item in the outbox. */
export function getVacancyStatus(vacancy, today) {
  const { applied, write, closesAt } = vacancy;
  if (applied) {
    return 'applied';
  }
  if (write && write.status !== 'refused') {
    return 'waiting';
  }
  // The company's date can be a day ahead of the phone's.
  if (!isVacancyOpen(vacancy, today) || write?.refusal?.code === 'vacancy_closed') {
    return 'closed';
  }
  return countDaysBetween(today, closesAt) <= MAX_CLOSING_DAY_COUNT ? 'closing' : 'open';
}

export function canApply(vacancy, today) {
  return ['open', 'closing'].includes(getVacancyStatus(vacancy, today));
}

/** Returns the distinct values of property, sorted. */
export function getFilterValues(vacancies, property) {
  const valuesByText = new Map(vacancies.map((vacancy) => [normalizeText(vacancy[property]), vacancy[property]]));
  return [...valuesByText.keys()].sort().map((text) => valuesByText.get(text));
}

/** filters is { rank, vesselType }, where null matches any. Closed vacancies come last. */
export function filterVacancies(vacancies, filters, today) {
  const matches = vacancies.filter((vacancy) =>
    Object.entries(filters).every(
      ([property, value]) => value === null || normalizeText(vacancy[property]) === normalizeText(value),
    ),
  );
  return [
    ...matches.filter((vacancy) => isVacancyOpen(vacancy, today)),
    ...matches.filter((vacancy) => !isVacancyOpen(vacancy, today)),
  ];
}

/** Returns one requirement per line that is not blank, without a typed bullet. */
export function splitRequirements(requirements = '') {
  return requirements
    .split('\n')
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean);
}
