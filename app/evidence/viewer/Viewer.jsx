import { useRef, useState } from 'react';
import { Notice, Stack, Text } from '../../../components/ui';
import { useDarkroom } from '../../../providers/DarkroomProvider';
import { useMayChange } from '../../../src/features/evidence/queries';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import SyncBadge from '../../uploads/SyncBadge';
import { useEvidenceActions } from '../actions/useEvidenceActions';
import BlackScreen, { BarButton } from '../BlackScreen';
import { captionOf } from '../labels';
import { ON_BLACK } from '../onBlack';
import Tool from '../Tool';
import DetailsSheet from './DetailsSheet';
import MoreSheet from './MoreSheet';
import Pager from './Pager';
import PhotoPage from './PhotoPage';
import ShareTool from './ShareTool';
import VideoPage from './VideoPage';

// Details explains the first of these, and the page itself the second.
const EXPECTED = ['cannotEncode', 'notArrived'];

export default function Viewer({ viewing, attached, onShow }) {
  const styles = useStyles();
  const { evidence, previous, next, index, count } = viewing;
  const [marked, setMarked] = useState(true);
  const [original, setOriginal] = useState(false);
  const [sheet, setSheet] = useState(null);
  const photo = useRef(null);
  const own = useMayChange(evidence);
  const failure = useDarkroom().failures[evidence.id];
  const actions = useEvidenceActions({
    ids: [evidence.id],
    projectId: evidence.projectId,
    onRemoved: () => onShow(next ?? previous),
  });
  const caption = captionOf(evidence);
  const close = () => setSheet(null);

  const renderPage = (each) => {
    const page = { evidence: each, marks: marked ? each.annotations : [], original };
    if (each !== evidence) return <PhotoPage {...page} />;
    if (each.type === 'video') return <VideoPage {...page} />;
    return <PhotoPage active ref={photo} {...page} />;
  };

  const barActions = (
    <>
      <SyncBadge ownerId={evidence.id} style={styles.badge} />
      {evidence.type === 'photo' && (
        <BarButton
          icon="zoom-in"
          label={t('evidence.viewer.zoom')}
          onPress={() => photo.current.toggleZoom()}
        />
      )}
      {own && (
        <BarButton
          icon="more-horizontal"
          label={t('evidence.viewer.more')}
          onPress={() => setSheet('more')}
        />
      )}
    </>
  );

  return (
    <BlackScreen
      title={t('evidence.position', { at: index + 1, of: count })}
      detail={evidence.projectName}
      actions={barActions}
    >
      {failure && !EXPECTED.includes(failure.code) && !evidence.stampedId && (
        <Notice
          tone="danger"
          title={t('evidence.viewer.notStamped')}
          message={failure.message}
          style={styles.notice}
        />
      )}
      <Pager viewing={viewing} renderPage={renderPage} onShow={onShow} />
      <Stack gap="sm" style={styles.foot}>
        <Text
          variant="small"
          align="center"
          color={ON_BLACK.text}
          numberOfLines={2}
          style={styles.caption}
        >
          {caption}
        </Text>
        <Stack row gap="xs">
          {own && (
            <Tool icon="edit-2" title={t('evidence.annotate.title')} onPress={actions.annotate} />
          )}
          <Tool
            role="switch"
            icon={marked ? 'eye' : 'eye-off'}
            title={t('evidence.viewer.marks')}
            on={marked}
            onPress={() => setMarked(!marked)}
          />
          <Tool
            role="switch"
            icon="image"
            title={t('evidence.viewer.original')}
            on={original}
            onPress={() => setOriginal(!original)}
          />
          <Tool
            icon="info"
            title={t('evidence.details.title')}
            onPress={() => setSheet('details')}
          />
          <ShareTool evidence={evidence} />
        </Stack>
      </Stack>
      {sheet === 'details' && (
        <DetailsSheet evidence={evidence} failure={failure} onClose={close} />
      )}
      {sheet === 'more' && (
        <MoreSheet evidence={evidence} actions={actions} attached={attached} onClose={close} />
      )}
      {actions.sheet}
    </BlackScreen>
  );
}

const useStyles = themed(({ space, width }) => ({
  badge: { marginHorizontal: space.sm },
  notice: { marginHorizontal: space.sm, marginBottom: space.sm },
  foot: { width: '100%', maxWidth: width.narrow, alignSelf: 'center', padding: space.sm },
  // Room for two lines always, so the picture keeps its place from page to page.
  caption: { minHeight: 40 },
}));
