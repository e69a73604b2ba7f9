import { VacanciesScreen } from './VacanciesScreen';
import { VacancyScreen } from './VacancyScreen';

export const vacancyRoutes = [
  {
    name: 'Vacancies',
    component: VacanciesScreen,
    titleKey: 'vacancies.title',
    flag: 'vacancies',
    tabIcon: 'briefcase',
  },
  { name: 'Vacancy', component: VacancyScreen, titleKey: 'vacancies.detailTitle', flag: 'vacancies' },
];
