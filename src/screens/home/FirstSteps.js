import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useOpenScreen } from '../../hooks/useOpenScreen';

// Every user holds the flags of these screens.
const STEPS = [
  { name: 'document', icon: 'document-attach-outline', screen: 'AddDocument', params: { type: 'passport' } },
  { name: 'profile', icon: 'person-outline', screen: 'Profile' },
  { name: 'vacancies', icon: 'briefcase-outline', screen: 'Vacancies' },
];

export function FirstSteps() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Section title={t('home.firstSteps')}>
      <RowGroup>
        {STEPS.map(({ name, icon, screen, params }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`home.steps.${name}.title`)}
            subtitle={t(`home.steps.${name}.help`)}
            onPress={() => openScreen(screen, params)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
