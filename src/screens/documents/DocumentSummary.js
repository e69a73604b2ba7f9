import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { getDocumentIcon, getDocumentName, getDocumentTypeName } from '../../lib/documents';
import { space } from '../../theme';
import { DocumentStatusChip, useExpiryText } from './DocumentRow';

function Fact({ label, value, variant = 'bodyStrong', alert, isWide }) {
  return value ? (
    <View style={isWide ? styles.wideFact : styles.fact}>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant={variant} selectable>
        {value}
      </Text>
      {alert && (
        <Text variant="smallStrong" color={alert.tone}>
          {alert.text}
        </Text>
      )}
    </View>
  ) : null;
}

export function DocumentSummary({ document }) {
  const { t } = useTranslation();
  const { formatDate, getDateOfInstant } = useFormatters();
  const { alert } = useExpiryText(document);
  const { number, issueDate, expiryDate, authority, holderName } = document.extracted;
  const expiryText = document.neverExpires ? t('documents.fields.neverExpires') : expiryDate && formatDate(expiryDate);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={getDocumentIcon(document.type)} size={48} />
        <View style={styles.headingText}>
          <Text variant="subtitle" role="heading" style={styles.name}>
            {getDocumentName(document, t)}
          </Text>
          <DocumentStatusChip document={document} />
        </View>
      </View>
      <Divider />
      <View style={styles.facts}>
        <Fact label={t('documents.fields.number')} value={number} variant="mono" isWide />
        <Fact label={t('documents.fields.issueDate')} value={issueDate && formatDate(issueDate)} />
        <Fact label={t('documents.fields.expiryDate')} value={expiryText} alert={alert?.tone === 'warning' && alert} />
        <Fact label={t('documents.fields.authority')} value={authority} isWide />
        <Fact label={t('documents.fields.holderName')} value={holderName} />
        <Fact label={t('documents.detail.added')} value={formatDate(getDateOfInstant(document.createdAt))} />
        <Fact
          label={t('documents.fields.type')}
          value={document.title && getDocumentTypeName(document.type, t)}
          isWide
        />
        <Fact label={t('documents.detail.note')} value={document.note} variant="body" isWide />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  headingText: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  name: { alignSelf: 'stretch' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  fact: { minWidth: '47%', maxWidth: '100%' },
  wideFact: { width: '100%' },
});
