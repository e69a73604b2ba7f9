const email = 'rizky@example.com';
const openVacancies = ({ openScreen }) => openScreen('Vacancies');

async function openVacancy({ getResource, openScreen }, { applied }) {
  const vacancy = (await getResource('vacancies')).find((candidate) => candidate.applied === applied);
  await openScreen('Vacancy', { vacancyId: vacancy.id });
}

async function chooseFilter({ page, press }, property, value) {
  await press(`vacancies.filters.${property}.any`);
  await page.getByRole('radio', { name: value }).click();
}

async function sendApplication(tools) {
  await openVacancy(tools, { applied: false });
  await tools.press('vacancies.apply');
  await tools.press('vacancies.confirm');
}

const scenes = [
  {
    name: 'filtered',
    email,
    async run(tools) {
      await openVacancies(tools);
      await chooseFilter(tools, 'rank', 'Second Officer');
    },
  },
  {
    name: 'no-match',
    email,
    async run(tools) {
      await openVacancies(tools);
      await chooseFilter(tools, 'rank', 'Chief Cook');
      await chooseFilter(tools, 'vesselType', 'Container');
    },
  },
  { name: 'tab', email: 'applicant@example.com', run: openVacancies },
  { name: 'detail', email, run: (tools) => openVacancy(tools, { applied: false }) },
  { name: 'applied', email, run: (tools) => openVacancy(tools, { applied: true }) },
  {
    name: 'waiting',
    email,
    async run(tools) {
      await tools.goOffline();
      await sendApplication(tools);
    },
  },
  {
    name: 'refused',
    email,
    async run(tools) {
      await tools.failRoute('/vacancies/*/apply', 409, 'vacancy_closed');
      await sendApplication(tools);
      await tools.waitForText('errors.vacancy_closed');
    },
  },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/vacancies'), run: openVacancies },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/vacancies'), run: openVacancies },
];

module.exports = { scenes };
