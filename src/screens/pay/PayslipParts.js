import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePayFormatters } from '../../hooks/usePay';
import { space } from '../../theme';

const MAX_DISPLAY_LENGTH = 12;

/** totals is { earnings, deductions, net }. A long amount is set smaller, so that it stays on one line. */
export function NetPayCard({ overline, subtitle, totals, vesselName }) {
  const { t } = useTranslation();
  const { formatAmount } = usePayFormatters();
  const longVariant = useIsNarrow() ? 'subtitle' : 'title';
  const netText = formatAmount(totals.net);

  return (
    <HeroCard
      overline={overline}
      title={netText}
      titleVariant={netText.length > MAX_DISPLAY_LENGTH ? longVariant : 'display'}
      subtitle={subtitle}
      facts={[
        { label: t('payslips.earnings'), value: formatAmount(totals.earnings) },
        { label: t('payslips.deductions'), value: formatAmount(totals.deductions) },
        ...(vesselName ? [{ label: t('payslips.vessel'), value: vesselName }] : []),
      ]}
    />
  );
}

export function PrivacyNote() {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon name="lock-closed-outline" size={15} color="secondary" />
      <Text variant="small" color="secondary" style={styles.noteText}>
        {t('payslips.privacy')}
      </Text>
    </View>
  );
}

/** Returns the props of a screen that shows the query. Without data, its own offline text replaces the banner. */
export function usePayslipScreenProps(query) {
  const { t } = useTranslation();
  return {
    query,
    hasBanner: query.data !== undefined,
    offlineText: { title: t('payslips.offlineTitle'), message: t('payslips.offlineMessage') },
  };
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  noteText: { flexShrink: 1 },
});
