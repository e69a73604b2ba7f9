import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { ContactDetailRow, ContactRow } from '../../components/ContactRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { TravelLegCard } from './TravelLegCard';

function PortAgentSection({ portAgent: { name, address, contactName, phone, email } }) {
  const { t } = useTranslation();
  return (
    <Section label={t('joining.portAgent')}>
      <RowGroup>
        <ContactDetailRow
          icon="business-outline"
          title={name}
          subtitle={[!phone && contactName, address].filter(Boolean).join('\n')}
        />
        {Boolean(phone) && <ContactRow phone={phone} subtitle={contactName} />}
        {Boolean(email) && <ContactRow email={email} />}
      </RowGroup>
    </Section>
  );
}

function HotelSection({ hotel: { name, address, phone, bookingReference, checkIn, checkOut } }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const stayText = [
    checkIn && t('joining.checkIn', { date: formatShortDate(checkIn) }),
    checkOut && t('joining.checkOut', { date: formatShortDate(checkOut) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Section label={t('joining.hotel')}>
      <RowGroup>
        <ContactDetailRow icon="bed-outline" title={name} subtitle={[address, stayText].filter(Boolean).join('\n')}>
          {Boolean(bookingReference) && (
            <Text variant="monoSmall" selectable>
              {t('joining.reference', { reference: bookingReference })}
            </Text>
          )}
        </ContactDetailRow>
        {Boolean(phone) && <ContactRow phone={phone} />}
      </RowGroup>
    </Section>
  );
}

export function TravelDetails({ assignment: { travelLegs, portAgent, hotel } }) {
  return (
    <>
      {travelLegs.map((leg) => (
        <TravelLegCard key={leg.id} leg={leg} />
      ))}
      {portAgent && <PortAgentSection portAgent={portAgent} />}
      {hotel && <HotelSection hotel={hotel} />}
    </>
  );
}
