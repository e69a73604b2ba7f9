import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/Callout';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import credits from '../../data/credits.json';
import packageNamesByLicence from '../../data/licences.json';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useAppContext';

export function LicencesScreen() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const opening = useAction((url) => system.openUrl(`https://${url}`));
  const sections = useMemo(
    () => [
      ...Object.entries(credits).map(([group, entries]) => ({
        label: t(`licences.${group}`),
        items: entries.map(({ name, holder, licence, url }) => ({
          id: `${group}:${name}`,
          url,
          title: name,
          subtitle: [`${holder} · ${licence}`, url].filter(Boolean).join('\n'),
        })),
      })),
      ...Object.entries(packageNamesByLicence).map(([licence, names]) => ({
        label: t('licences.software', { licence }),
        items: names.map((name) => ({ id: `${licence}:${name}`, title: name, titleVariant: 'monoSmall' })),
      })),
    ],
    [t],
  );

  return (
    <QueryList
      query={{ data: sections }}
      hasBanner={false}
      sections={sections}
      header={<ErrorCallout error={opening.error} />}
      isGrouped
      renderItem={({ id: _id, url, ...rowProps }) => (
        <Row {...rowProps} role="link" onPress={url && (() => opening.run(url))} />
      )}
    />
  );
}
