import { useState } from 'react';

export const useRefreshing = onRefresh => {
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };

  return { refreshing, refresh };
};
