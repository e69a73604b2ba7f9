import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePayFormatters } from '../../hooks/usePay';
import { space, typography } from '../../theme';

const AMOUNT_VARIANTS = ['display', 'title', 'subtitle', 'bodyStrong'];
const DIGIT_WIDTH_EM = 0.6;

/** Returns the largest variant in which text fits on one line of a card: a wrapped amount is easily misread. */
function useAmountVariant(text) {
  const { width, fontScale } = useWindowDimensions();
  const maxFontSize = (width - 4 * space.lg) / (text.length * DIGIT_WIDTH_EM * fontScale);
  return AMOUNT_VARIANTS.find((variant) => typography[variant].fontSize <= maxFontSize) ?? 'smallStrong';
}

/** totals is { earnings, deductions, net }. */
export function NetPayCard({ overline, subtitle, totals, vesselName }) {
  const { t } = useTranslation();
  const { formatAmount } = usePayFormatters();
  const netText = formatAmount(totals.net);
  const titleVariant = useAmountVariant(netText);

  return (
    <HeroCard
      overline={overline}
      title={netText}
      titleVariant={titleVariant}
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
