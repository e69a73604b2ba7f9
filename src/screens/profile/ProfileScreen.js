import { useTranslation } from 'react-i18next';

import { IconButton, TextButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { PartPlaceholder } from '../../components/PartPlaceholder';
import { Row } from '../../components/Row';
import { QueryScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useIsOnBoard, useProfile } from '../../hooks/useProfile';
import { useSeaTime } from '../../hooks/useSeaTime';
import { HelpRow } from '../help/HelpRow';
import { AvailabilitySection } from './AvailabilitySection';
import { ContactSection } from './ContactSection';
import { ContractRow } from './ContractRow';
import { IdentityCard } from './IdentityCard';

const RECENT_CONTRACT_COUNT = 2;

function SeaServiceSection({ query, onViewAll }) {
  const { t } = useTranslation();
  const contracts = query.data?.contracts;

  return (
    <Section title={t('seaTime.title')} action={<TextButton label={t('profile.viewAll')} onPress={onViewAll} />}>
      {contracts ? (
        <RowGroup>
          {contracts.slice(0, RECENT_CONTRACT_COUNT).map((contract) => (
            <ContractRow key={contract.id} contract={contract} />
          ))}
          {contracts.length === 0 && (
            <Row icon="boat-outline" title={t('seaTime.empty')} titleVariant="body" subtitle={t('seaTime.emptyHelp')} />
          )}
        </RowGroup>
      ) : (
        <PartPlaceholder query={query} rowCount={RECENT_CONTRACT_COUNT} />
      )}
    </Section>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const seaTimeQuery = useSeaTime();
  const isOnBoard = useIsOnBoard();
  const settingsButton = (
    <IconButton icon="settings-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
  );

  return (
    <QueryScreen
      query={profileQuery}
      heading={{ overline: t('profile.overline'), title: t('profile.title'), action: settingsButton }}
    >
      {(profile) => (
        <>
          <IdentityCard profile={profile} seaTime={seaTimeQuery.data} />
          <ContactSection profile={profile} onEdit={(params) => navigation.navigate('EditProfile', params)} />
          <SeaServiceSection query={seaTimeQuery} onViewAll={() => navigation.navigate('SeaTime')} />
          {!isOnBoard && <AvailabilitySection profile={profile} />}
          <RowGroup>
            <HelpRow />
          </RowGroup>
        </>
      )}
    </QueryScreen>
  );
}
