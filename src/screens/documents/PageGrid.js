import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useFileUri } from '../../hooks/useScans';
import { isPdf, MAX_PAGE_COUNT } from '../../lib/documentFiles';
import { createStylesHook, radius, space, useTheme } from '../../theme';

function CornerButton({ icon, label, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.corner, style]}>
      <View style={styles.circle}>
        <Icon name={icon} size={17} color="sheetOfPaper" />
      </View>
    </Touchable>
  );
}

function PageTile({ page, number, onRemove, onMoveEarlier }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Image
        accessible
        source={useFileUri(page.path)}
        cachePolicy="memory"
        contentFit="contain"
        accessibilityLabel={t('documents.page', { number })}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.number} aria-hidden>
        <Text variant="captionStrong" color="ink" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      </View>
      <CornerButton
        icon="close"
        label={t('documents.form.removePage', { number })}
        onPress={onRemove}
        style={styles.top}
      />
      {number > 1 && (
        <CornerButton
          icon="arrow-back"
          label={t('documents.form.movePage', { number })}
          onPress={onMoveEarlier}
          style={styles.bottom}
        />
      )}
    </View>
  );
}

/** The pages of a draft. onRemove and onMoveEarlier receive a page's path. */
export function PageGrid({ pages, isPreparing, hasError, onAdd, onRemove, onMoveEarlier }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();

  if (isPdf(pages[0])) {
    const [{ path, name, sizeBytes }] = pages;
    return (
      <RowGroup>
        <Row
          icon="document-outline"
          title={name || t('documents.pdf')}
          subtitle={`${t('documents.pdf')} · ${formatBytes(sizeBytes)}`}
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              label={t('documents.form.removePdf')}
              onPress={() => onRemove(path)}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <View key={page.path} style={styles.cell}>
          <PageTile
            page={page}
            number={index + 1}
            onRemove={() => onRemove(page.path)}
            onMoveEarlier={() => onMoveEarlier(page.path)}
          />
        </View>
      ))}
      {pages.length < MAX_PAGE_COUNT && (
        <View style={[styles.cell, pages.length === 0 && styles.onlyCell]}>
          <Touchable
            label={t(isPreparing ? 'documents.form.preparing' : 'documents.form.photographPage')}
            isDisabled={isPreparing}
            onPress={() => onAdd()}
            style={[styles.placeholder, pages.length > 0 && styles.portrait, hasError && styles.invalid]}
          >
            {isPreparing ? (
              <ActivityIndicator color={colors.muted} aria-hidden />
            ) : (
              <Icon name="add" size={26} color="secondary" />
            )}
            {pages.length === 0 && (
              <Text variant="small" color="secondary">
                {t(isPreparing ? 'documents.form.preparing' : 'documents.form.photographPage')}
              </Text>
            )}
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  onlyCell: { width: '100%' },
  portrait: { aspectRatio: 3 / 4, minHeight: 0 },
  tile: {
    aspectRatio: 3 / 4,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  placeholder: {
    minHeight: 148,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.danger },
  number: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.chip,
    backgroundColor: colors.sheetOfPaper,
  },
  corner: { position: 'absolute', right: 0, alignItems: 'center', justifyContent: 'center' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.ink,
  },
}));
