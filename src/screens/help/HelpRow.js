import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export function HelpRow() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Row
      icon="help-buoy-outline"
      title={t('help.title')}
      subtitle={t('help.summary')}
      onPress={() => openScreen('Help')}
    />
  );
}
