import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { useConfirm } from '../../components/Confirmation';
import { DismissWriteButton } from '../../components/DismissWriteButton';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { MissingRecord } from '../../components/QueryPlaceholder';
import { Row } from '../../components/Row';
import { QueryScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutbox } from '../../hooks/useOutbox';
import { useApplicationLookup, useVacancies } from '../../hooks/useVacancies';
import { canApply, getVacancyStatus, splitRequirements } from '../../lib/vacancies';

function ApplyButton({ vacancy }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const today = useToday();
  const { id: vacancyId, rank, vesselType } = vacancy;

  const { run, isPending, error } = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('vacancies.confirmTitle'),
      message: t('vacancies.confirmMessage', { rank, vesselType }),
      confirmLabel: t('vacancies.confirm'),
    });
    return isConfirmed && outbox.enqueue('applyToVacancy', { vacancyId, rank });
  });

  return (
    <>
      <ErrorCallout error={error} />
      <Button label={t('vacancies.apply')} isDisabled={!canApply(vacancy, today)} isPending={isPending} onPress={run} />
    </>
  );
}

function ApplicationStatus({ vacancy }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  switch (getVacancyStatus(vacancy, useToday())) {
    case 'applied':
      return <Callout tone="success" title={t('vacancies.status.applied')} message={t('vacancies.appliedHelp')} />;
    case 'waiting':
      return (
        <WriteStatus item={vacancy.write}>
          <Text variant="small">{t('vacancies.waitingHelp', { date: formatDate(vacancy.closesAt) })}</Text>
        </WriteStatus>
      );
    case 'closed':
      return (
        !vacancy.write && (
          <Callout tone="neutral" title={t('vacancies.status.closed')} message={t('vacancies.closedHelp')} />
        )
      );
    default:
      return null;
  }
}

function VacancyDetails({ vacancy }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const requirements = splitRequirements(vacancy.requirements);

  return (
    <>
      <HeroCard
        overline={vacancy.vesselType}
        title={vacancy.rank}
        facts={[
          { label: t('vacancies.joining'), value: vacancy.joinWindow },
          { label: t('vacancies.closing'), value: formatDate(vacancy.closesAt) },
        ]}
      />
      <ApplicationStatus vacancy={vacancy} />
      <Section label={t('vacancies.requirements')}>
        <RowGroup>
          {requirements.map((requirement, index) => (
            <Row
              key={index}
              leading={<Icon name="ellipse" size={7} color="accent" />}
              title={requirement}
              titleVariant="body"
            />
          ))}
          {requirements.length === 0 && <Row title={t('vacancies.noRequirements')} titleVariant="body" />}
        </RowGroup>
      </Section>
    </>
  );
}

export function VacancyScreen({ route }) {
  const { vacancyId } = route.params;
  const vacanciesQuery = useVacancies();
  const vacancy = vacanciesQuery.data?.find(({ id }) => id === vacancyId);
  const application = useApplicationLookup()(vacancyId);

  return (
    <QueryScreen query={vacanciesQuery} footer={vacancy && <ApplyButton vacancy={vacancy} />}>
      {() => (
        <>
          {application?.status === 'refused' && (
            <WriteStatus item={application}>
              <DismissWriteButton item={application} />
            </WriteStatus>
          )}
          {vacancy ? <VacancyDetails vacancy={vacancy} /> : <MissingRecord />}
        </>
      )}
    </QueryScreen>
  );
}
