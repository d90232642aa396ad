import { Platform, View } from 'react-native';
import VirtualList from '../../lib/VirtualList';
import { t } from '../../src/i18n';
import { usePullToSync } from '../../src/shared/sync/usePullToSync';
import { themed } from '../../theme';
import Footer from '../layout/Footer';
import Button from './Button';
import Empty from './Empty';
import Loaded from './Loaded';

function Gap() {
  return <View style={useStyles().gap} />;
}

/**
 * A list of cards from `useLocalPages`. `header` scrolls with it. With no rows it shows `empty`
 * (the props of `Empty`) or, when `filtered`, that nothing matches. `action` is a button fixed below.
 */
export default function PagedList({ query, renderRow, header, empty, filtered, action, ...props }) {
  const styles = useStyles();
  const noMatches = {
    icon: 'search',
    title: t('common.noMatches'),
    message: t('common.noMatchesHint'),
  };
  return (
    <>
      <VirtualList
        data={query.data}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <Loaded query={query}>{() => <Empty {...(filtered ? noMatches : empty)} />}</Loaded>
        }
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...usePullToSync()}
        {...props}
      />
      {action && (
        <Footer>
          <Button main {...action} />
        </Footer>
      )}
    </>
  );
}

const useStyles = themed(({ space }) => ({
  content: { padding: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
  gap: { height: space.sm },
}));
