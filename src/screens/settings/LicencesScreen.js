import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import credits from '../../data/credits.json';
import packageNamesByLicence from '../../data/licences.json';

export function LicencesScreen() {
  const { t } = useTranslation();
  const sections = useMemo(
    () => [
      ...Object.entries(credits).map(([group, entries]) => ({
        label: t(`licences.${group}`),
        items: entries.map(({ name, holder, licence, url }) => ({
          id: `${group}:${name}`,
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
      isGrouped
      renderItem={({ id: _id, ...rowProps }) => <Row {...rowProps} />}
    />
  );
}
