import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useUser } from '../../hooks/useUser';

/** The hero card of a user with no on-board or next assignment. documents is undefined until loaded. */
export function StatusCard({ documents }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const getText = (name) => ({
    overline: t(`home.${name}.overline`),
    title: t(`home.${name}.title`),
    subtitle: t(`home.${name}.message`),
  });

  if (useUser().approvalStatus === 'pending') {
    return <HeroCard {...getText('pending')} />;
  }
  if (documents?.length === 0) {
    return <HeroCard {...getText('welcome')} />;
  }
  return (
    <HeroCard
      {...getText('unassigned')}
      aside={<Icon name="arrow-forward" size={24} color="onHero" />}
      onPress={() => openScreen('Vacancies')}
    />
  );
}
