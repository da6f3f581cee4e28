import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { IconButton } from '../../../shared/ui';

/** Previous and next arrows around `children`. `onStep` receives -1 or 1. */
export function Stepper({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  style,
  children,
}) {
  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon={CaretLeftIcon}
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon={CaretRightIcon}
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, alignItems: 'center' },
});
