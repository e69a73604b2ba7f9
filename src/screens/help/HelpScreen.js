import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Callout } from '../../components/Callout';
import { Card, RowGroup } from '../../components/Card';
import { ContactDetailRow, ContactRow } from '../../components/ContactRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { space } from '../../theme';

function ContactGroup({ title, name, phone, email, hours, address }) {
  const { t } = useTranslation();
  if (!(name || phone || email || hours || address)) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {phone ? (
          <ContactRow phone={phone} title={name} />
        ) : (
          Boolean(name) && <ContactDetailRow icon="person-outline" title={name} />
        )}
        {Boolean(email) && <ContactRow email={email} />}
        {Boolean(hours) && <ContactDetailRow icon="time-outline" title={t('help.hours')} subtitle={hours} />}
        {Boolean(address) && <ContactDetailRow icon="location-outline" title={t('help.address')} subtitle={address} />}
      </RowGroup>
    </Section>
  );
}

function CompanyHelp({ company }) {
  const { t } = useTranslation();
  const { emergencyPhone, emergencyEmail, crewingPhone, crewingEmail, complaintProcedure } = company;

  return (
    <>
      {!(emergencyPhone || emergencyEmail || crewingPhone || crewingEmail) && (
        <Callout
          tone="neutral"
          icon="call-outline"
          title={t('help.noContactsTitle')}
          message={t('help.noContactsMessage')}
        />
      )}
      <ContactGroup
        title={t('help.emergency')}
        name={company.emergencyName}
        phone={emergencyPhone}
        email={emergencyEmail}
      />
      <ContactGroup
        title={t('help.crewing')}
        name={company.crewingName}
        phone={crewingPhone}
        email={crewingEmail}
        hours={company.crewingHours}
        address={company.crewingAddress}
      />
      <Section title={t('help.complaints')}>
        <Card style={styles.card}>
          <Text variant="overline" color="muted">
            {t('help.procedure')}
          </Text>
          <Text selectable color={complaintProcedure ? 'text' : 'secondary'}>
            {complaintProcedure || t('help.noProcedure')}
          </Text>
        </Card>
      </Section>
    </>
  );
}

/** The right to complain does not depend on the company's data, so it shows in every state. */
export function HelpScreen() {
  const { t } = useTranslation();
  const companyQuery = useResource('company');

  return (
    <Screen onRefresh={companyQuery.refetch}>
      {companyQuery.data ? <CompanyHelp company={companyQuery.data} /> : <QueryPlaceholder query={companyQuery} />}
      <Callout icon="shield-checkmark-outline" title={t('help.rightsTitle')} message={t('help.rights')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
