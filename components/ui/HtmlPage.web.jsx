import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREVIEW_INSET, sheetOf } from '#invoicing/paper/sizes.js';
import { t } from '../../src/i18n';

export default function HtmlPage({ html, paper, reveal }) {
  const [room, setRoom] = useState(null);
  const [page, setPage] = useState(null);

  // Swapping the content in place neither flickers nor loses the scroll position, as a reload would.
  useEffect(() => {
    if (!page) return;
    const { head, body } = new DOMParser().parseFromString(html, 'text/html');
    page.documentElement.replaceChildren(head, body);
    const part = reveal && page.querySelector(reveal);
    if (part) page.defaultView.scrollTo(0, part.offsetTop - PREVIEW_INSET);
  }, [page, html, reveal]);

  const scale = room && Math.min(1, room.width / sheetOf(paper).previewWidth);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      {room && (
        <iframe
          title={t('branding.preview')}
          srcDoc="<!doctype html><html lang=en>"
          onLoad={(event) => setPage(event.target.contentDocument)}
          style={{
            position: 'absolute',
            width: room.width / scale,
            height: room.height / scale,
            border: 0,
            colorScheme: 'light',
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });
