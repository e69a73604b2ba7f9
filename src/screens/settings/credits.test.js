import credits from '../../data/credits.json';
import licenceData from '../../data/licences.json';

test.each(credits.fonts)('the licence text of $name is bundled', ({ packageName }) => {
  const indexes = Object.values(licenceData.licences).flatMap((indexesByName) => indexesByName[packageName] ?? []);

  expect(indexes).not.toHaveLength(0);
});
