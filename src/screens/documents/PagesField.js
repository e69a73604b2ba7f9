import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { Field } from '../../components/Field';
import { PermissionCallout } from '../../components/PermissionCallout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { isPdf, MAX_PAGE_COUNT, movePageEarlier, sumSizeBytes } from '../../lib/documentFiles';
import { space } from '../../theme';
import { PageGrid } from './PageGrid';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', labelKey: 'documents.form.camera' },
  { source: 'photos', icon: 'images-outline', labelKey: 'documents.form.photos' },
  { source: 'pdf', icon: 'document-outline', labelKey: 'documents.pdf' },
];

function PickerNotice({ error }) {
  const { t } = useTranslation();
  return error.code === 'camera_denied' ? (
    <PermissionCallout title={t('documents.form.cameraDenied')} message={t('documents.form.cameraDeniedHelp')} />
  ) : (
    <ErrorCallout error={error} />
  );
}

/** onPick receives a source, and onUpdate a function from the pages to the new pages. */
export function PagesField({ ref, pages, error, pickerError, isPreparing, onPick, onUpdate }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const isNarrow = useIsNarrow();
  const hasPdf = isPdf(pages[0]);
  const canAddPage = !hasPdf && pages.length < MAX_PAGE_COUNT;
  const summary =
    pages.length > 0
      ? t('documents.form.pageSummary', {
          number: pages.length,
          total: MAX_PAGE_COUNT,
          size: formatBytes(sumSizeBytes(pages)),
        })
      : t('documents.form.limits');

  return (
    <>
      <Field
        ref={ref}
        label={t('documents.form.pages')}
        error={error}
        action={
          !hasPdf && (
            <Text variant="small" color="secondary" style={styles.summary}>
              {summary}
            </Text>
          )
        }
      >
        <PageGrid
          pages={pages}
          isPreparing={isPreparing}
          hasError={Boolean(error)}
          onAdd={() => onPick('camera')}
          onRemove={(path) => onUpdate((currentPages) => currentPages.filter((page) => page.path !== path))}
          onMoveEarlier={(path) => onUpdate((currentPages) => movePageEarlier(currentPages, path))}
        />
      </Field>
      {canAddPage && (
        <View style={styles.sources}>
          {SOURCES.map(({ source, icon, labelKey }) => (
            <Button
              key={source}
              variant="secondary"
              icon={isNarrow ? undefined : icon}
              label={t(labelKey)}
              isDisabled={isPreparing}
              onPress={() => onPick(source)}
              style={styles.source}
            />
          ))}
        </View>
      )}
      {pickerError && <PickerNotice error={pickerError} />}
      {!pickerError && canAddPage && <Callout icon="bulb-outline" message={t('documents.form.tip')} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, maxWidth: '65%', textAlign: 'right' },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  source: { flexGrow: 1, minWidth: '30%' },
});
