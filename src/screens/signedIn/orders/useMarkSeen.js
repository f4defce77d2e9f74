import { useEffect } from 'react';
import { useMarkOrderSeenMutation } from '../../../api/orders';
import { useIsVisible } from '../../../hooks/useIsVisible';

/** Takes an order's bad news off Today once the order is in view. */
export const useMarkSeen = ({ id, version, unseenBadNews }) => {
  const isVisible = useIsVisible();
  const [markSeen] = useMarkOrderSeenMutation();

  useEffect(() => {
    if (unseenBadNews && isVisible) {
      markSeen({ id, version });
    }
  }, [id, version, unseenBadNews, isVisible, markSeen]);
};
