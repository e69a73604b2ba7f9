import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '../../components/Callout';
import { Checkbox } from '../../components/Checkbox';
import { DateField } from '../../components/DateField';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { isPdf } from '../../lib/documentFiles';
import { findDateErrors, REVIEW_FIELD_NAMES } from '../../lib/documentReview';
import { isTitleRequired } from '../../lib/documents';
import { space } from '../../theme';
import { ScanPreview } from './ScanPreview';
import { useReviewHints } from './useReviewHints';

const FIELDS_BELOW_PREVIEW = ['authority', 'holderName'];
const VERBATIM_INPUT = { autoCorrect: false, autoComplete: 'off' };
// A long value wraps, so that all of it can be compared with the page.
const NAME_INPUT = { ...VERBATIM_INPUT, autoCapitalize: 'words', isGrowing: true, submitBehavior: 'blurAndSubmit' };

/**
 * The part of the page where the active field was read, if the keyboard pushes the preview out of sight of that field.
 * It belongs in the footer: among the fields it would move the input after the scroll view has measured it.
 */
export function ReviewExcerpt({ document, activeName }) {
  const isNarrow = useIsNarrow();
  const region = document.readings?.[activeName]?.region;

  if (!region || !(isNarrow || FIELDS_BELOW_PREVIEW.includes(activeName))) {
    return null;
  }
  return (
    <ScanPreview
      document={document}
      pageIndex={region.pageIndex}
      region={region}
      hasPlaceholder={false}
      style={styles.excerpt}
    />
  );
}

/** The fields beside the page, which zooms to where the value of the field activeName was read. */
export function ReviewForm({ document, form: { control, trigger, getFieldState }, activeName, setActiveName }) {
  const { t } = useTranslation();
  const { formatFieldError } = useFormatters();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const values = useWatch({ control });
  const getHint = useReviewHints(document, values);

  const readings = document.readings ?? {};
  const region = readings[activeName]?.region;
  const pageIndex = (region ?? readings.number?.region)?.pageIndex ?? 0;
  const hasFiles = document.fileKeys.length > 0;
  const isAnythingRead = REVIEW_FIELD_NAMES.some((name) => document.extracted[name]);
  const pageNumbers = { number: pageIndex + 1, total: document.fileKeys.length };

  // An expiry date that is still to be chosen is not reported when another field changes.
  const revalidateExpiry = () => (values.expiryDate || getFieldState('expiryDate').invalid) && trigger('expiryDate');

  function validateDate(name, formValues) {
    const code = findDateErrors(formValues, today)[name];
    return code ? formatFieldError({ code }) : true;
  }

  function renderField(name, renderControl, rules) {
    return (
      <Controller
        {...{ control, name, rules }}
        render={({ field: { ref, value, onChange }, fieldState }) =>
          renderControl({
            ...{ ref, value, onChange },
            label: t(`documents.fields.${name}`),
            error: fieldState.error?.message,
            hint: getHint(name),
            onFocus: () => setActiveName(name),
          })
        }
      />
    );
  }

  function renderTextField(name, inputProps, rules) {
    const onBlur = () => setActiveName((currentName) => (currentName === name ? null : currentName));
    return renderField(
      name,
      (props) => <TextField {...props} {...inputProps} onBlur={onBlur} returnKeyType="done" />,
      rules,
    );
  }

  return (
    <>
      {isAnythingRead ? (
        <Text variant="small" color="secondary">
          {t('documents.review.help')}
        </Text>
      ) : (
        <Callout icon="create-outline" message={t('documents.review.nothingRead')} />
      )}
      <View style={isNarrow ? styles.column : styles.row}>
        {hasFiles && (
          <View style={[styles.preview, !isNarrow && styles.previewColumn]}>
            <ScanPreview
              document={document}
              pageIndex={pageIndex}
              region={region}
              style={isNarrow ? styles.widePreview : styles.tallPreview}
            />
            <Text variant="small" color="secondary" style={styles.caption}>
              {t(isPdf(document) ? 'documents.page' : 'documents.pageOf', pageNumbers)}
            </Text>
          </View>
        )}
        <View style={[styles.column, !isNarrow && styles.fieldColumn]}>
          {renderTextField('number', {
            ...VERBATIM_INPUT,
            variant: isNarrow ? 'mono' : 'monoSmall',
            autoCapitalize: 'characters',
          })}
          {renderField(
            'issueDate',
            (props) => (
              <DateField
                {...props}
                placeholder={t('documents.review.choose')}
                isClearable={activeName === 'issueDate'}
              />
            ),
            { validate: (_date, formValues) => validateDate('issueDate', formValues), onChange: revalidateExpiry },
          )}
          <View>
            {renderField(
              'expiryDate',
              (props) => (
                <DateField
                  {...props}
                  value={values.neverExpires ? null : props.value}
                  placeholder={t(values.neverExpires ? 'documents.review.noDate' : 'documents.review.choose')}
                  isReadOnly={values.neverExpires}
                />
              ),
              { validate: (_date, formValues) => validateDate('expiryDate', formValues) },
            )}
            {renderField(
              'neverExpires',
              (props) => (
                <Checkbox {...props} variant="small" />
              ),
              { onChange: revalidateExpiry },
            )}
          </View>
        </View>
      </View>
      {renderTextField('authority', NAME_INPUT)}
      {renderTextField('holderName', NAME_INPUT)}
      {isTitleRequired(document.type) &&
        renderTextField(
          'title',
          {},
          {
            validate: (title) => Boolean(title.trim()) || t('documents.form.titleRequired'),
          },
        )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  column: { gap: space.md },
  preview: { gap: 6 },
  previewColumn: { flex: 6 },
  fieldColumn: { flex: 7 },
  tallPreview: { aspectRatio: 210 / 297 },
  widePreview: { height: 190 },
  excerpt: { height: 72 },
  caption: { textAlign: 'center' },
});
