import Loaded from '../ui/Loaded';
import Screen from './Screen';

/** For a screen built from one query: a plain page until it has data, then `children(data)`. */
export default function LoadedScreen({ title, query, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
