import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import licenceData from '../../data/licences.json';

export function LicenceTextScreen({ route }) {
  const { packageName } = route.params;
  const [licence, indexesByName] = Object.entries(licenceData.licences).find(
    ([, entries]) => entries[packageName]?.length,
  );

  return (
    <Screen hasBanner={false}>
      <Text variant="overline" color="muted">
        {licence}
      </Text>
      <Text variant="subtitle" role="heading">
        {packageName}
      </Text>
      <Card>
        <Text variant="small" selectable>
          {indexesByName[packageName].map((index) => licenceData.paragraphs[index]).join('\n\n')}
        </Text>
      </Card>
    </Screen>
  );
}
