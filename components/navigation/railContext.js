import { useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** The names of the routes that the side rail lists. Empty while the rail is hidden. */
export const RailContext = createContext([]);

/** Whether the current screen is a top-level destination of the side rail. */
export function useIsRailDestination() {
  const { key, name } = useRoute();
  const railRouteNames = useContext(RailContext);
  const isDirectlyAboveTabs = useNavigationState(({ routes }) => routes[1]?.key === key);
  return isDirectlyAboveTabs && railRouteNames.includes(name);
}
