import { View } from 'react-native';
import { themed, useWide } from '../../theme';
import SearchBox from './SearchBox';
import Stack from './Stack';

/** A list's filter chips (`children`) and a `SearchBox` with the `search` props, in one row if wide. */
export default function FilterBar({ search, children }) {
  const styles = useStyles();
  const isWide = useWide();
  return (
    <Stack row={isWide} wrap={isWide}>
      <View style={styles.chips}>{children}</View>
      <View style={isWide && styles.wideSearch}>
        <SearchBox {...search} />
      </View>
    </Stack>
  );
}

const useStyles = themed(() => ({
  chips: { maxWidth: '100%' },
  wideSearch: { flexGrow: 1, flexBasis: 280 },
}));
