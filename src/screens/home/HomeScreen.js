import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/Screen';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useResource } from '../../hooks/useResource';

export function HomeScreen() {
  const { t } = useTranslation();
  const heading = { overline: useFormatters().formatDate(useToday(), 'dddd D MMMM'), title: t('home.title') };
  return (
    <QueryScreen query={useResource('profile')} heading={heading}>
      {() => null}
    </QueryScreen>
  );
}
