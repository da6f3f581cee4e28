import { useState } from 'react';

/** RefreshControl props that show the spinner until the promise of `refresh` settles. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };

  return { refreshing, onRefresh };
}
