import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useConfirm } from '../../components/Confirmation';
import { ProgressBar } from '../../components/Progress';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOutbox, useSentBytes } from '../../hooks/useOutbox';
import { useWriteDescription } from '../../hooks/useWriteDescription';
import { getItemSizeBytes, isTransfer } from '../../offline/outboxItems';
import { space } from '../../theme';

const STATUS_TONES = { waiting: 'neutral', sending: 'info', held: 'neutral', paused: 'warning' };

/** isOnOwnScreen hides the action that opens the item's screen. */
export function OutboxItemCard({ item, isOnOwnScreen = false }) {
  const { t } = useTranslation();
  const { formatBytes, formatError, formatTimeWithDate } = useFormatters();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const openScreen = useOpenScreen();
  const { icon, title, screen, params } = useWriteDescription()(item);
  const currentSentBytes = useSentBytes(item.id);
  const sizeBytes = getItemSizeBytes(item);
  const sentBytes = Math.min(sizeBytes, currentSentBytes ?? item.checkpoint?.sentBytes ?? 0);
  const status = item.status === 'waiting' && currentSentBytes !== undefined ? 'sending' : item.status;

  async function discardItem() {
    const isConfirmed = await confirm({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage', { title }),
      confirmLabel: t('outbox.discardConfirm'),
      cancelLabel: t('outbox.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discard(item.id);
    }
  }

  const renderAction = (labelKey, onPress, color) => (
    <TextButton label={t(labelKey)} accessibleLabel={`${t(labelKey)}: ${title}`} color={color} onPress={onPress} />
  );

  if (status === 'refused') {
    return (
      <RowGroup>
        <Row icon={icon} title={title} alert={{ text: formatError(item.refusal), tone: 'danger' }} />
        <View style={styles.actions}>
          {renderAction('outbox.dismiss', discardItem, 'secondary')}
          {renderAction('common.tryAgain', () => outbox.resume(item.id))}
          {!isOnOwnScreen && renderAction('outbox.open', () => openScreen(screen, params))}
        </View>
      </RowGroup>
    );
  }

  const subtitle = isTransfer(item)
    ? t('outbox.progress', { sent: formatBytes(sentBytes), size: formatBytes(sizeBytes) })
    : t('outbox.savedAt', { time: formatTimeWithDate(item.createdAt), size: formatBytes(sizeBytes) });
  return (
    <RowGroup>
      <Row
        icon={icon}
        title={title}
        alert={status === 'paused' && { text: t('outbox.pausedReason'), tone: 'warning' }}
        subtitle={subtitle}
        chip={<Chip label={t(`outbox.status.${status}`)} tone={STATUS_TONES[status]} />}
      >
        {isTransfer(item) && <ProgressBar label={title} fraction={sentBytes / sizeBytes} />}
      </Row>
      <View style={styles.actions}>
        {renderAction('common.cancel', discardItem, 'secondary')}
        {item.status === 'waiting'
          ? isTransfer(item) && renderAction('outbox.hold', () => outbox.hold(item.id))
          : renderAction('outbox.sendNow', () => outbox.resume(item.id))}
      </View>
    </RowGroup>
  );
}

export function DamagedItemCard({ name }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  return (
    <RowGroup>
      <Row
        icon="alert-circle-outline"
        title={t('outbox.damaged')}
        alert={{ text: t('outbox.damagedHelp'), tone: 'danger' }}
      />
      <View style={styles.actions}>
        <TextButton label={t('outbox.dismiss')} onPress={() => outbox.discard(name)} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xl,
    paddingHorizontal: 14,
  },
});
