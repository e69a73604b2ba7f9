import { useRef, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { Checkbox } from '../../components/Checkbox';
import { useConfirm } from '../../components/Confirmation';
import { SelectField } from '../../components/Options';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import { useUpload, useUploadDraft } from '../../hooks/useDocumentUploads';
import { useFormatters } from '../../hooks/useFormatters';
import { isUploadDraftEmpty } from '../../lib/documentDrafts';
import { describeContent, LARGE_TRANSFER_BYTES, sumSizeBytes } from '../../lib/documentFiles';
import {
  DOCUMENT_TYPES,
  getDocumentIcon,
  getDocumentName,
  getDocumentTypeName,
  isTitleRequired,
} from '../../lib/documents';
import { MAX_TEXT_LENGTH } from '../../lib/limits';
import { PagesField } from './PagesField';

function AddDocumentForm({ target, navigation }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const confirm = useConfirm();
  const [draft, uploadDrafts] = useUploadDraft(target);
  const refusal = useUpload(target.uploadKey).item?.refusal;
  const { document: replaced } = useDocument(draft.replacesId);
  const { control, getValues, trigger } = useForm({
    defaultValues: { type: draft.type ?? replaced?.type ?? null, title: draft.title, note: draft.note },
    mode: 'onChange',
  });
  const type = useWatch({ control, name: 'type' });
  const pagesRef = useRef(null);
  const [hasTriedUpload, setHasTriedUpload] = useState(false);
  const [isHoldChecked, setIsHoldChecked] = useState(false);
  const [draftError, setDraftError] = useState(null);

  const { pages } = draft;
  const isRenewal = Boolean(replaced) && replaced.status !== 'rejected';
  const inheritedTitle = replaced?.type === type ? replaced.title : '';
  const isLarge = sumSizeBytes(pages) > LARGE_TRANSFER_BYTES;
  const isHeld = isLarge && isHoldChecked;

  const saveValues = () => uploadDrafts.saveValues(target, getValues()).then(() => setDraftError(null), setDraftError);
  const pageChange = useAction(async (changePages) => Boolean(await changePages()));

  const upload = useAction(async () => {
    setHasTriedUpload(true);
    if (!(await trigger(undefined, { shouldFocus: true }))) {
      return false;
    }
    if (pages.length === 0) {
      pagesRef.current.focus();
      return false;
    }
    const { title, note } = getValues();
    const uploadKey = await uploadDrafts.submit(target, {
      type,
      title: (isTitleRequired(type) && title.trim()) || inheritedTitle,
      note: note.trim(),
      replacesId: replaced?.id ?? null,
      isHeld,
    });
    navigation.replace('DocumentUpload', { uploadKey });
  });

  const discarding = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('documents.form.discardTitle'),
      message: t('documents.form.discardMessage'),
      confirmLabel: t('documents.form.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await uploadDrafts.discard(target);
      navigation.goBack();
    }
    return isConfirmed;
  });

  function getUploadLabel() {
    if (pages.length === 0) {
      return t('documents.form.upload');
    }
    const content = describeContent({ mime: pages[0].mime, fileCount: pages.length }, t);
    return isHeld ? t('documents.form.saveForPort') : t('documents.form.uploadContent', { content });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorCallout error={upload.error ?? discarding.error ?? draftError} />
          <Button
            icon={isHeld ? 'time-outline' : 'cloud-upload-outline'}
            label={getUploadLabel()}
            isPending={upload.isPending}
            isDisabled={pageChange.isPending}
            onPress={upload.run}
          />
        </>
      }
    >
      <ErrorCallout error={refusal} />
      {isRenewal && (
        <Callout icon="sync-outline" message={t('documents.form.renewing', { name: getDocumentName(replaced, t) })} />
      )}
      <Controller
        control={control}
        name="type"
        rules={{ required: t('documents.form.typeRequired'), onChange: saveValues }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <SelectField
            {...{ ref, value, onChange }}
            label={t('documents.fields.type')}
            error={fieldState.error?.message}
            isReadOnly={isRenewal && value === replaced.type}
            options={DOCUMENT_TYPES.map((optionType) => ({
              value: optionType,
              label: getDocumentTypeName(optionType, t),
              icon: getDocumentIcon(optionType),
            }))}
          />
        )}
      />
      {isTitleRequired(type) && (
        <Controller
          control={control}
          name="title"
          rules={{
            validate: (title, values) =>
              !isTitleRequired(values.type) ||
              Boolean(title.trim() || inheritedTitle) ||
              t('documents.form.titleRequired'),
            onChange: saveValues,
          }}
          render={({ field, fieldState }) => (
            <TextField
              {...field}
              label={t('documents.fields.title')}
              placeholder={inheritedTitle || t(`documents.form.titleExamples.${type}`)}
              error={fieldState.error?.message}
              returnKeyType="done"
            />
          )}
        />
      )}
      <PagesField
        ref={pagesRef}
        pages={pages}
        error={
          hasTriedUpload && !upload.isPending && pages.length === 0 ? t('documents.form.pagesRequired') : undefined
        }
        pickerError={pageChange.error}
        isPreparing={pageChange.isPending}
        onPick={(source) => pageChange.run(() => uploadDrafts.pickPages(target, source, getValues()))}
        onUpdate={(update) => pageChange.run(() => uploadDrafts.updatePages(target, update))}
      />
      {isLarge && (
        <Checkbox
          label={t('documents.form.hold', { size: formatBytes(sumSizeBytes(pages)) })}
          value={isHoldChecked}
          onChange={setIsHoldChecked}
        />
      )}
      <Controller
        control={control}
        name="note"
        rules={{ onChange: saveValues }}
        render={({ field }) => (
          <TextField
            {...field}
            label={t('documents.fields.note')}
            placeholder={t('documents.form.noteExample')}
            maxLength={MAX_TEXT_LENGTH}
            multiline
          />
        )}
      />
      {!target.uploadKey && !pageChange.isPending && !isUploadDraftEmpty(draft) && (
        <TextButton label={t('documents.form.discard')} color="danger" onPress={discarding.run} />
      )}
    </Screen>
  );
}

export function AddDocumentScreen({ route, navigation }) {
  const target = route.params ?? {};
  return <AddDocumentForm key={JSON.stringify(target)} target={target} navigation={navigation} />;
}
