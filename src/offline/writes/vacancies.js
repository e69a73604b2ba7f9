import { applyToVacancy } from '../../services/vacancies';

export const vacancyWrites = {
  applyToVacancy: {
    getRecordKey: ({ vacancyId }) => `vacancy:${vacancyId}`,
    send: (api, { vacancyId }, { config }) => applyToVacancy(api, vacancyId, config),
    // The user has applied from another phone.
    successCodes: ['already_applied'],
    resource: 'vacancies',
    applyResult: (vacancies, result, { vacancyId }) =>
      vacancies.map((vacancy) =>
        vacancy.id === vacancyId ? { ...vacancy, applied: true, appliedAt: (result ?? vacancy).appliedAt } : vacancy,
      ),
    describe: ({ vacancyId, rank }, t) => ({
      icon: 'briefcase-outline',
      title: t('vacancies.write', { rank }),
      screen: 'Vacancy',
      params: { vacancyId },
    }),
  },
};
