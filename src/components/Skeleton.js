import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, radius, space } from '../theme';
import { RowGroup } from './Card';

export function Skeleton({ rowCount = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '62%' }]} />
              <View style={[styles.line, { width: '38%' }]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: 14, paddingVertical: space.md },
  tile: { width: 40, height: 40, borderRadius: radius.control, backgroundColor: colors.inset },
  lines: { flex: 1, gap: space.sm },
  line: { height: 11, borderRadius: radius.chip, backgroundColor: colors.inset },
}));
