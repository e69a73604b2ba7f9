import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { ContactDetailRow } from '../../components/ContactRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useDraft, usePreference } from '../../hooks/useFileStore';
import { PROFILE_DRAFT_NAME } from '../../hooks/useProfile';
import { isValidPhone } from '../../lib/phones';
import { getChangeStatus } from '../../lib/profile';
import { space } from '../../theme';

const STATUS_TONES = { waiting: 'info', pending: 'warning' };
const NEXT_OF_KIN_FIELD_NAMES = ['nextOfKinName', 'nextOfKinRelation', 'nextOfKinPhone'];

const preventPhoneWrap = (text) => (isValidPhone(text) ? text.replace(/ /g, '\u00a0') : text);
const joinParts = (parts) => parts.filter(Boolean).map(preventPhoneWrap).join(' · ');

/** title and details are the accepted values. A proposed value of fieldNames shows below them, in place of label. */
function ReviewedRow({ profile, fieldNames, icon, title, emptyTitle, label, details }) {
  const { t } = useTranslation();
  const status = getChangeStatus(profile, fieldNames);
  const proposedText = joinParts(fieldNames.map((name) => profile.proposedValues[name])) || t('profile.removal');
  return (
    <ContactDetailRow
      icon={icon}
      title={title || emptyTitle}
      titleVariant={title ? 'bodyStrong' : 'body'}
      subtitle={details || (!status && Boolean(title) && label)}
    >
      {status && (
        <Text variant="small" color="secondary">
          <Text variant="smallStrong" color={STATUS_TONES[status]}>
            {t(`profile.status.${status}`)}
          </Text>
          {` · ${proposedText}`}
        </Text>
      )}
    </ContactDetailRow>
  );
}

function RejectionCallout({ profile: { rejection, waitingEdits }, onEdit }) {
  const { t } = useTranslation();
  const [dismissedRejectedAt, dismissRejection] = usePreference('dismissedProfileRejection', null);

  if (!rejection || rejection.rejectedAt === dismissedRejectedAt || Object.keys(waitingEdits).length > 0) {
    return null;
  }
  return (
    <Callout tone="danger" title={t('profile.rejected')} message={rejection.reason}>
      <View style={styles.actions}>
        <TextButton label={t('profile.correct')} onPress={() => onEdit({ includesRejection: true })} />
        <TextButton
          label={t('profile.dismiss')}
          color="secondary"
          onPress={() => dismissRejection(rejection.rejectedAt)}
        />
      </View>
    </Callout>
  );
}

export function ContactSection({ profile, onEdit }) {
  const { t } = useTranslation();
  const hasDraft = Boolean(useDraft(PROFILE_DRAFT_NAME));
  const { phone, address, nextOfKinName, nextOfKinRelation, nextOfKinPhone } = profile.acceptedValues;

  return (
    <Section
      title={t('profile.contact')}
      action={<TextButton label={t('profile.edit')} accessibleLabel={t('profile.editTitle')} onPress={onEdit} />}
    >
      <RejectionCallout profile={profile} onEdit={onEdit} />
      <WriteStatus item={profile.refusedItems.at(-1)}>
        <View style={styles.actions}>
          <TextButton label={t('profile.correct')} onPress={onEdit} />
        </View>
      </WriteStatus>
      {hasDraft && (
        <Callout icon="create-outline" title={t('profile.draft')} message={t('profile.draftHelp')} onPress={onEdit} />
      )}
      <RowGroup>
        <ReviewedRow
          profile={profile}
          fieldNames={['phone']}
          icon="call-outline"
          title={phone}
          emptyTitle={t('profile.noPhone')}
          label={t('profile.fields.phone')}
        />
        <ContactDetailRow icon="mail-outline" title={profile.email} subtitle={t('profile.email')} />
        <ReviewedRow
          profile={profile}
          fieldNames={['address']}
          icon="home-outline"
          title={address}
          emptyTitle={t('profile.noAddress')}
          label={t('profile.fields.address')}
        />
        <ReviewedRow
          profile={profile}
          fieldNames={NEXT_OF_KIN_FIELD_NAMES}
          icon="people-outline"
          title={nextOfKinName || nextOfKinPhone}
          emptyTitle={t('profile.noNextOfKin')}
          details={
            Boolean(nextOfKinName || nextOfKinPhone) &&
            joinParts([t('profile.nextOfKin'), nextOfKinRelation, nextOfKinName && nextOfKinPhone])
          }
        />
        {getChangeStatus(profile, ['correctionNote']) && (
          <ReviewedRow
            profile={profile}
            fieldNames={['correctionNote']}
            icon="chatbox-outline"
            title={t('profile.note')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginBottom: -space.sm },
});
