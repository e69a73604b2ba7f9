const email = 'rizky@example.com';
const LONG_RANK = 'Senior Electro-Technical Officer with High Voltage Training';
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

function createLongVacancy({ office }) {
  return office.putRecord('vacancies', {
    externalId: 'long-names',
    rank: LONG_RANK,
    vesselType: 'Dynamically positioned offshore construction support vessel',
    joinWindow: 'Between the second half of February and the end of March',
    requirements: '',
    closesAt: '2099-12-31',
  });
}

async function filterByLongRank(tools) {
  await openVacancies(tools);
  await chooseFilter(tools, 'rank', LONG_RANK);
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
  {
    name: 'filter-sheet',
    email,
    async run(tools) {
      await openVacancies(tools);
      await tools.press('vacancies.filters.rank.any');
    },
  },
  { name: 'detail', email, run: (tools) => openVacancy(tools, { applied: false }) },
  {
    name: 'confirmation',
    email,
    async run(tools) {
      await openVacancy(tools, { applied: false });
      await tools.press('vacancies.apply');
    },
  },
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
  { name: 'long-names', email, beforeSignIn: createLongVacancy, run: filterByLongRank },
  {
    name: 'long-names-detail',
    email,
    beforeSignIn: createLongVacancy,
    async run(tools) {
      await filterByLongRank(tools);
      await tools.page.getByRole('button', { name: `${LONG_RANK},` }).click();
    },
  },
  {
    name: 'empty',
    email,
    async run(tools) {
      await tools.page.evaluate(() => window.seabag.getScope().cache.updateData('vacancies', () => []));
      await openVacancies(tools);
    },
  },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/vacancies'), run: openVacancies },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/vacancies'), run: openVacancies },
];

module.exports = { scenes };
