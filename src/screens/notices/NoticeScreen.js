import { StyleSheet } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { MissingRecord } from '../../components/QueryPlaceholder';
import { QueryScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarkNoticeRead, useNotices } from '../../hooks/useNotices';
import { space } from '../../theme';

function NoticeText({ notice }) {
  const { formatDate, formatTime, getDateOfInstant } = useFormatters();
  useMarkNoticeRead(notice);

  return (
    <Card style={styles.card}>
      <Text variant="overline" color="muted">
        {`${formatDate(getDateOfInstant(notice.publishedAt))} · ${formatTime(notice.publishedAt)}`}
      </Text>
      <Text variant="title" role="heading">
        {notice.title}
      </Text>
      <Divider />
      <Text selectable style={styles.body}>
        {notice.body}
      </Text>
    </Card>
  );
}

export function NoticeScreen({ route }) {
  return (
    <QueryScreen query={useNotices()}>
      {({ results }) => {
        const notice = results.find(({ id }) => id === route.params.noticeId);
        return notice ? <NoticeText notice={notice} /> : <MissingRecord />;
      }}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  body: { lineHeight: 24 },
});
