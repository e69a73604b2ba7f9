import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useConfirm } from '../../components/Confirmation';
import { ProgressBar } from '../../components/Progress';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOutbox, useSentBytes } from '../../hooks/useOutbox';
import { useWriteDescription } from '../../hooks/useWriteDescription';
import { getAcknowledgedBytes, getItemSizeBytes, isTransfer } from '../../offline/outboxItems';
import { space } from '../../theme';

const STATUS_TONES = { waiting: 'neutral', sending: 'info', held: 'neutral', paused: 'warning' };

/** actions is a list of { labelKey, color?, run }. The failure of one is shown above them. */
function ItemActions({ title, actions }) {
  const { t } = useTranslation();
  const { run: runAction, error } = useAction(async (action) => {
    await action.run();
    return false;
  });

  return (
    <View style={styles.footer}>
      <ErrorCallout error={error} />
      <View style={styles.actions}>
        {actions.filter(Boolean).map((action) => (
          <TextButton
            key={action.labelKey}
            label={t(action.labelKey)}
            accessibleLabel={`${t(action.labelKey)}: ${title}`}
            color={action.color}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </View>
  );
}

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
  const sentBytes = Math.min(sizeBytes, currentSentBytes ?? getAcknowledgedBytes(item));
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

  const resumeItem = () => outbox.resume(item.id);

  if (status === 'refused') {
    // Without its feature flag the item's screen is not in the navigator.
    const canOpen = !isOnOwnScreen && item.refusal.code !== 'feature_unavailable';
    return (
      <RowGroup>
        <Row icon={icon} title={title} alert={{ text: formatError(item.refusal), tone: 'danger' }} />
        <ItemActions
          title={title}
          actions={[
            { labelKey: 'outbox.dismiss', color: 'secondary', run: discardItem },
            { labelKey: 'common.tryAgain', run: resumeItem },
            canOpen && { labelKey: 'outbox.open', run: () => openScreen(screen, params) },
          ]}
        />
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
      <ItemActions
        title={title}
        actions={[
          { labelKey: 'common.cancel', color: 'secondary', run: discardItem },
          item.status === 'waiting'
            ? isTransfer(item) && { labelKey: 'outbox.hold', run: () => outbox.hold(item.id) }
            : { labelKey: 'outbox.sendNow', run: resumeItem },
        ]}
      />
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
      <ItemActions
        title={t('outbox.damaged')}
        actions={[{ labelKey: 'outbox.dismiss', run: () => outbox.discard(name) }]}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.xl },
});
