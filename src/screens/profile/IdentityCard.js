import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FactRow } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSeaTimeFormatters } from '../../hooks/useSeaTime';
import { useUser } from '../../hooks/useUser';
import { getInitials } from '../../lib/profile';
import { createStylesHook, space } from '../../theme';

const AVATAR_SIZE = 54;
const MAX_AVATAR_FONT_SCALE = 1.4;
const MAX_INLINE_NAME_LENGTH = 20;
const MISSING_VALUE = '–';
const STANDING_TONES = { approved: 'success', applicant: 'info', pending: 'warning' };

function getStanding({ role, approvalStatus }) {
  if (approvalStatus !== 'approved') {
    return 'pending';
  }
  return role === 'applicant' ? 'applicant' : 'approved';
}

/** Decorative, so large text takes its space. */
function Avatar({ fullName }) {
  const styles = useStyles();
  if (useWindowDimensions().fontScale > MAX_AVATAR_FONT_SCALE) {
    return null;
  }
  return (
    <View style={styles.avatar} aria-hidden>
      {fullName ? (
        <Text variant="subtitle" color="onPrimary">
          {getInitials(fullName)}
        </Text>
      ) : (
        <Icon name="person" size={24} color="onPrimary" />
      )}
    </View>
  );
}

export function IdentityCard({ profile, seaTime }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { formatDuration } = useSeaTimeFormatters();
  const standing = getStanding(useUser());
  const name = profile.fullName || profile.email;
  const description = [profile.rank, profile.nationality].filter(Boolean).join(' · ');
  const isStacked = useIsNarrow() || name.length > MAX_INLINE_NAME_LENGTH;
  const chip = <Chip label={t(`profile.standing.${standing}`)} tone={STANDING_TONES[standing]} />;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar fullName={profile.fullName} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <Text variant="heading" style={styles.name}>
              {name}
            </Text>
            {!isStacked && chip}
          </View>
          {Boolean(description) && (
            <Text variant="small" color="secondary">
              {description}
            </Text>
          )}
          {isStacked && <View style={styles.wrappedChip}>{chip}</View>}
        </View>
      </View>
      <FactRow
        facts={[
          { label: t('profile.born'), value: profile.birthDate ? formatDate(profile.birthDate) : MISSING_VALUE },
          { label: t('profile.seaTime'), value: seaTime ? formatDuration(seaTime.totalDayCount) : MISSING_VALUE },
          { label: t('seaTime.vessels'), value: seaTime ? String(seaTime.vesselCount) : MISSING_VALUE },
        ]}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 14 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  wrappedChip: { flexDirection: 'row', marginTop: space.xs },
}));
