import { FlashList } from '@shopify/flash-list';

export default function VirtualList(props) {
  // Left on, a row added at the top would stay out of sight.
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
