import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, typography } from '../theme';
import { SegmentedTrack } from './SegmentedTrack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDEX_OFFSET_BY_KEY = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};
const CHARACTER_WIDTH_EM = 0.6;
const LINE_HEIGHT_EM = 1.4;
const MIN_FONT_SIZE = 11;
const TRACK_INSET = 2;
const LABEL_MARGIN = 6;

/** The size that `fontScale` asks for, reduced for all labels alike until the longest one fits. */
function getFontSize(options, controlWidth, fontScale) {
  const characterCount = Math.max(...options.map((option) => option.label.length));
  const labelWidth = controlWidth / options.length - 2 * LABEL_MARGIN;
  const fittedSize = labelWidth / (characterCount * CHARACTER_WIDTH_EM);
  return Math.max(MIN_FONT_SIZE, Math.min(typography.label.fontSize * fontScale, fittedSize));
}

/**
 * The labels are radio buttons laid over the library's control, which has no font scaling on iOS
 * and no selected state in a browser. `onChange` also fires for the selected option.
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const segmentRefs = useRef([]);
  const [controlWidth, setControlWidth] = useState(Infinity);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const { fontScale } = useWindowDimensions();
  const fontSize = getFontSize(options, controlWidth, fontScale);

  const selectAdjacentOption = (event, index) => {
    const offset = INDEX_OFFSET_BY_KEY[event.key];
    if (offset) {
      event.preventDefault();
      const nextIndex = (index + offset + options.length) % options.length;
      segmentRefs.current[nextIndex].focus();
      onChange(options[nextIndex].value);
    }
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setControlWidth(event.nativeEvent.layout.width || Infinity)}
      style={[styles.control, style]}
    >
      <View aria-hidden style={styles.track}>
        <SegmentedTrack
          segmentCount={options.length}
          selectedIndex={selectedIndex === -1 ? undefined : selectedIndex}
        />
      </View>
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          ref={(segment) => {
            segmentRefs.current[index] = segment;
          }}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          onKeyDown={(event) => selectAdjacentOption(event, index)}
          style={styles.segment}
        >
          <Text
            variant="label"
            color={index === selectedIndex ? 'text' : 'textOnTrack'}
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', minWidth: 176 },
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: TRACK_INSET,
    pointerEvents: 'none',
  },
  segment: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: TRACK_INSET,
    borderRadius: radius.button,
    outlineOffset: -2,
  },
});
