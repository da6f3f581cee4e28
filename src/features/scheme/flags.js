/** The server's flags, most severe first. */
export const FLAGS = ['no_data', 'missing_intervals', 'low_yield', 'low_self_consumption'];

export const FLAG_TONES = {
  no_data: 'danger',
  missing_intervals: 'danger',
  low_yield: 'warning',
  low_self_consumption: 'neutral',
};
