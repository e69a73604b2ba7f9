import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/Callout';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import credits from '../../data/credits.json';
import licenceData from '../../data/licences.json';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useAppContext';

/** An item has the packageName of its bundled licence text, or the url of its licence, or neither. */
function buildSections(t) {
  const creditSections = Object.entries(credits).map(([group, entries]) => ({
    label: t(`licences.${group}`),
    items: entries.map(({ name, holder, licence, url, packageName }) => ({
      id: `${group}:${name}`,
      url,
      packageName,
      title: name,
      subtitle: [`${holder} · ${licence}`, url].filter(Boolean).join('\n'),
    })),
  }));
  const softwareSections = Object.keys(licenceData.licences)
    .sort()
    .map((licence) => ({
      label: t('licences.software', { licence }),
      items: Object.keys(licenceData.licences[licence])
        .sort()
        .map((name) => ({
          id: `${licence}:${name}`,
          title: name,
          titleVariant: 'monoSmall',
          ...(licenceData.licences[licence][name].length > 0
            ? { packageName: name }
            : { subtitle: t('licences.noText') }),
        })),
    }));
  return [...creditSections, ...softwareSections];
}

export function LicencesScreen({ navigation }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const opening = useAction((url) => system.openUrl(`https://${url}`));
  const sections = useMemo(() => buildSections(t), [t]);

  function renderItem({ id: _id, url, packageName, ...rowProps }) {
    return url ? (
      <Row {...rowProps} role="link" onPress={() => opening.run(url)} />
    ) : (
      <Row {...rowProps} onPress={packageName && (() => navigation.navigate('LicenceText', { packageName }))} />
    );
  }

  return (
    <QueryList
      query={{ data: sections }}
      hasBanner={false}
      sections={sections}
      header={<ErrorCallout error={opening.error} />}
      isGrouped
      renderItem={renderItem}
    />
  );
}
