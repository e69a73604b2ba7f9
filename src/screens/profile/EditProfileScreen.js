import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { useConfirm } from '../../components/Confirmation';
import { QueryScreen, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useProfile } from '../../hooks/useProfile';
import { useProfileForm } from '../../hooks/useProfileForm';
import { selectChangedFields } from '../../lib/profile';
import { ProfileField } from './ProfileField';

function ProfileForm({ profile, includesRejection, focusesNote, onDone }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { form, baseValues, hasDraftFailed, isPending, error, submit, discard } = useProfileForm({
    profile,
    includesRejection,
    onDone,
  });
  const values = useWatch({ control: form.control });
  const hasChanges = Object.keys(selectChangedFields(values, baseValues)).length > 0;
  const fieldProps = { form, profile };

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('profile.discardTitle'),
      message: t('profile.discardMessage'),
      confirmLabel: t('profile.discard'),
      cancelLabel: t('profile.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discard();
    }
  }

  return (
    <Screen
      footer={
        <>
          {hasDraftFailed && <Callout tone="danger" message={t('profile.draftFailed')} />}
          <ErrorCallout error={error} />
          <Button label={t('profile.send')} isPending={isPending} isDisabled={!hasChanges} onPress={submit} />
        </>
      }
    >
      <WriteStatus item={profile.refusedItems.at(-1)} />
      {includesRejection && profile.rejection && (
        <Callout tone="warning" title={t('profile.rejected')} message={profile.rejection.reason} />
      )}
      <Text variant="small" color="secondary">
        {t('profile.editHelp')}
      </Text>
      <Section title={t('profile.contact')}>
        <ProfileField {...fieldProps} name="phone" hintText={t('profile.phoneHint')} />
        <ProfileField {...fieldProps} name="address" />
      </Section>
      <Section title={t('profile.nextOfKin')}>
        <ProfileField {...fieldProps} name="nextOfKinName" nextName="nextOfKinRelation" />
        <ProfileField {...fieldProps} name="nextOfKinRelation" nextName="nextOfKinPhone" />
        <ProfileField {...fieldProps} name="nextOfKinPhone" />
      </Section>
      <Section title={t('profile.anythingElse')}>
        <ProfileField {...fieldProps} name="correctionNote" hintText={t('profile.noteHint')} autoFocus={focusesNote} />
      </Section>
      {(hasChanges || profile.refusedItems.length > 0) && (
        <TextButton label={t('profile.discard')} color="danger" onPress={confirmDiscard} />
      )}
    </Screen>
  );
}

export function EditProfileScreen({ navigation, route }) {
  const profileQuery = useProfile();
  const profile = profileQuery.data;

  if (!profile) {
    return <QueryScreen query={profileQuery} />;
  }
  // A refusal that arrives while the form is open rebuilds it from the refused values and the draft.
  return (
    <ProfileForm
      key={profile.refusedItems.at(-1)?.id}
      profile={profile}
      includesRejection={route.params?.includesRejection}
      focusesNote={route.params?.focusesNote}
      onDone={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
