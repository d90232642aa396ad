import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../components/ui';

// A clip is measured as it is sealed, unless the device that recorded it could not open it.
const UNMEASURED = { width: 16, height: 9 };

function frameIn(room, picture) {
  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { left: (room.width - width) / 2, top: (room.height - height) / 2, width, height };
}

/** Fills its parent, and calls `children` with where in it the whole upright picture fits. */
export default function Fitted({ evidence, children }) {
  const [room, setRoom] = useState(null);
  const picture = evidence.width ? evidence : evidence.sha256 && UNMEASURED;
  // On the web, a screen that another covers has no size.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width * layout.height > 0 && setRoom(layout);
  return (
    <View onLayout={measure} style={styles.room}>
      {picture ? room && children(frameIn(room, picture)) : <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, justifyContent: 'center' } });
