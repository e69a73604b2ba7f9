import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalDraftTime } from '../../hooks/useForms';
import { countAnswers } from '../../lib/formValues';
import { space } from '../../theme';

export function FormProgress({ form, control }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTimeWithDate } = useFormatters();
  const localDraftTime = useLocalDraftTime(form);
  const counts = useWatch({ control, compute: (values) => countAnswers(form, values) });
  const countText = counts.totalCount > 0 ? t('tasks.answeredCount', counts) : t('tasks.allOptional');

  function getDraftText() {
    if (localDraftTime !== null) {
      return t('tasks.savedOnPhoneAt', { time: formatTimeWithDate(localDraftTime) });
    }
    if (form.write) {
      return t(form.write.status === 'refused' ? 'tasks.savedOnPhone' : 'tasks.draftWaiting');
    }
    return form.status === 'draft' ? t('tasks.draftSaved') : t('tasks.due', { date: formatShortDate(form.dueDate) });
  }

  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="small" color="secondary">
          {countText}
        </Text>
        <Text variant="small" color="secondary">
          {getDraftText()}
        </Text>
      </View>
      <ProgressBar label={countText} fraction={counts.totalCount > 0 ? counts.answeredCount / counts.totalCount : 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
