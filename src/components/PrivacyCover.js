import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../theme';
import { BrandMark } from './BrandMark';

export const IsContentCoveredContext = createContext(false);

/** Covers its parent while the app is not active. What is beneath it stays mounted. */
export function PrivacyCover() {
  const styles = useStyles();
  return useContext(IsContentCoveredContext) ? (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark />
    </View>
  ) : null;
}

const useStyles = createStylesHook((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hero },
}));
