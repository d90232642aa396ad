import { FlatList } from 'react-native';

// FlashList recycles rows out of order, which scrambles the Tab key and screen readers.
export default function VirtualList(props) {
  return <FlatList initialNumToRender={14} windowSize={7} onEndReachedThreshold={1} {...props} />;
}
