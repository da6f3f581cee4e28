export { useIsCompact, useIsExtraWide, useIsWide } from './breakpoints';
export { createStyles } from './createStyles';
export { fontAssets } from './fontAssets';
export { HAS_NATIVE_DRIVER, useReducedMotion } from './motion';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, LONG_TITLE_LENGTH, MIN_TARGET_SIZE, radius, spacing, typography } from './tokens';
