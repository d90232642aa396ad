import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { useFileUri } from '../../../src/shared/media/useFileUri';
import Still, { FileImage } from '../Still';
import Picture, { PageProblem } from './Picture';

const TAP_ZOOM = 3;
// Enough to see single pixels of a 50 MP photo on a phone.
const MOST_ZOOM = 12;
// Android throws on drawing a bitmap over 100 MB (26 MP). With `contentFit: 'fill'` and
// `allowDownscaling`, expo-image decodes at full resolution there and downsamples only above that.
const FULL_RESOLUTION_PROPS = { contentFit: 'fill', allowDownscaling: Platform.OS === 'android' };

/**
 * A photo, or the frame of a video that is not in front. Only the `active` page loads the full
 * resolution, so memory stays flat however many are paged through.
 */
export default function PhotoPage({ evidence, marks, original, active, ref }) {
  const { originalId, stampedId, printId } = evidence;
  const full = useFileUri(active ? ((original ? null : stampedId) ?? originalId) : null);
  const zoomable = useRef(null);

  useImperativeHandle(ref, () => ({
    toggleZoom() {
      const { container, transformations } = zoomable.current.getInfo();
      zoomable.current.zoom({
        ...container.center,
        scale: transformations.scale > 1 ? 1 : TAP_ZOOM,
      });
    },
  }));

  useEffect(() => {
    if (!active) zoomable.current.reset();
  }, [active]);

  return (
    <>
      <Zoomable ref={zoomable} isDoubleTapEnabled doubleTapScale={TAP_ZOOM} maxScale={MOST_ZOOM}>
        <Picture
          evidence={evidence}
          marks={marks}
          drawStamp={active && !original && !stampedId}
          loading={active && !full.uri && !full.error}
        >
          {Boolean(printId) && !(original && active) && <Still evidence={evidence} />}
          <FileImage uri={full.uri} cachePolicy="none" {...FULL_RESOLUTION_PROPS} />
        </Picture>
      </Zoomable>
      <PageProblem error={full.error} />
    </>
  );
}
