/** The limit for single words and figures that share a row, and so cannot wrap as they grow. */
export const MAX_UNWRAPPED_FONT_SCALE = 1.3;
