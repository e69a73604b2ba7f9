import { applyToVacancy } from '../../services/vacancies';

export const vacancyWrites = {
  applyToVacancy: {
    getRecordKey: ({ vacancyId }) => `vacancy:${vacancyId}`,
    async send(api, { vacancyId }, { config }) {
      try {
        return await applyToVacancy(api, vacancyId, config);
      } catch (error) {
        // An application from another phone has had the effect that the user asked for.
        if (error.code === 'already_applied') {
          return null;
        }
        throw error;
      }
    },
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
