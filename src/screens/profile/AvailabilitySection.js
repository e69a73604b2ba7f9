import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { DismissWriteButton } from '../../components/DismissWriteButton';
import { Section } from '../../components/Section';
import { WriteStatus } from '../../components/WriteStatus';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useCalendar';
import { useOutbox, useOutboxItems } from '../../hooks/useOutbox';

export function AvailabilitySection({ profile }) {
  const { t } = useTranslation();
  const today = useToday();
  const outbox = useOutbox();
  const item = useOutboxItems('setAvailability').at(-1);
  const [isPastDateChosen, setIsPastDateChosen] = useState(false);
  const saving = useAction((availableFrom) => outbox.enqueue('setAvailability', { availableFrom }));
  const { availableFrom } = item?.payload ?? profile;

  function saveDate(date) {
    const isPast = date !== null && date < today;
    setIsPastDateChosen(isPast);
    if (!isPast) {
      saving.run(date);
    }
  }

  const hint = availableFrom
    ? {
        tone: 'success',
        icon: 'checkmark-circle-outline',
        text: t(availableFrom > today ? 'profile.availability.received' : 'profile.availability.availableNow'),
      }
    : { text: t('profile.availability.help') };

  return (
    <Section title={t('profile.availability.title')}>
      <Card>
        <DateField
          label={t('profile.availability.label')}
          value={availableFrom}
          onChange={saveDate}
          isClearable
          error={isPastDateChosen ? t('profile.availability.pastDate') : undefined}
          hint={item ? undefined : hint}
        />
      </Card>
      <WriteStatus item={item}>{item?.status === 'refused' && <DismissWriteButton item={item} />}</WriteStatus>
      <ErrorCallout error={saving.error} />
    </Section>
  );
}
