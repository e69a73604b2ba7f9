import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useAppContext';
import { useLocalDraftTime } from '../../hooks/useForms';
import { space } from '../../theme';

export function FormActions({ form, editor }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const [hasSaved, setHasSaved] = useState(false);
  const hasLocalDraft = useLocalDraftTime(form) !== null;

  const saveAction = useAction(async () => {
    await editor.saveDraft();
    setHasSaved(true);
  });
  const submitAction = useAction(() => {
    // Otherwise the scroll view keeps the focused input in view, instead of the first invalid field.
    Keyboard.dismiss();
    return editor.submit(() => haptics.signalFailure());
  });

  const hasFailed = Boolean(editor.hasStorageError || saveAction.error || submitAction.error);
  const isSaved = hasSaved && !hasLocalDraft && !hasFailed && form.write?.status !== 'refused';

  return (
    <>
      {hasFailed && <Callout tone="danger" message={t('tasks.storageError')} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t(isSaved ? 'tasks.saved' : 'tasks.saveDraft')}
          icon={isSaved ? 'checkmark' : undefined}
          isDisabled={isSaved || submitAction.isPending}
          isPending={saveAction.isPending}
          onPress={saveAction.run}
          style={styles.button}
        />
        <Button
          label={t('tasks.submit')}
          isPending={submitAction.isPending}
          onPress={submitAction.run}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
