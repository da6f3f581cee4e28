import { useLinkProps } from '@react-navigation/native';

import { toPeriodParams } from '../../entities/period';

/** Link props that open `screen` at `period`. */
export function usePeriodLink(screen, params, { period, today }) {
  return useLinkProps({ screen, params: { ...params, ...toPeriodParams(period, today) } });
}
