import { useState } from 'react';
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
const VERBATIM_INPUT = { autoCorrect: false, autoComplete: 'off', returnKeyType: 'done' };

/** The fields beside the page. Focusing one zooms the page to where its value was read. */
export function ReviewForm({ document, form: { control, trigger, getFieldState } }) {
  const { t } = useTranslation();
  const { formatFieldError } = useFormatters();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const values = useWatch({ control });
  const getHint = useReviewHints(document, values);
  const [activeName, setActiveName] = useState(null);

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
    // The keyboard pushes the preview out of sight of these fields, so each gets its own line of the page.
    const showsExcerpt = hasFiles && region && name === activeName && (isNarrow || FIELDS_BELOW_PREVIEW.includes(name));
    return (
      <View style={styles.field}>
        {showsExcerpt && (
          <ScanPreview document={document} pageIndex={pageIndex} region={region} style={styles.excerpt} />
        )}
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
      </View>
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
          <View style={[styles.field, !isNarrow && styles.previewColumn]}>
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
          {renderField('number', (props) => (
            <TextField
              {...props}
              {...VERBATIM_INPUT}
              variant={isNarrow ? 'mono' : 'monoSmall'}
              autoCapitalize="characters"
            />
          ))}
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
      {renderField('authority', (props) => (
        <TextField {...props} {...VERBATIM_INPUT} autoCapitalize="words" />
      ))}
      {renderField('holderName', (props) => (
        <TextField {...props} {...VERBATIM_INPUT} autoCapitalize="words" />
      ))}
      {isTitleRequired(document.type) &&
        renderField('title', (props) => <TextField {...props} returnKeyType="done" />, {
          validate: (title) => Boolean(title.trim()) || t('documents.form.titleRequired'),
        })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  column: { gap: space.md },
  field: { gap: 6 },
  previewColumn: { flex: 6 },
  fieldColumn: { flex: 7 },
  tallPreview: { aspectRatio: 210 / 297 },
  widePreview: { height: 190 },
  excerpt: { height: 96 },
  caption: { textAlign: 'center' },
});
