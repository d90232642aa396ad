import { useState } from 'react';
import { LIMITS } from '#invoicing/limits.js';
import {
  Button,
  Icon,
  Notice,
  ReadOnlyNotice,
  Spinner,
  Stack,
  Tap,
  Text,
} from '../../../components/ui';
import { isFull } from '../../../src/features/evidence/markEditor';
import { useMayChange } from '../../../src/features/evidence/queries';
import { t } from '../../../src/i18n';
import { useReadOnly } from '../../../src/shared/access/useReadOnly';
import { messageOf } from '../../../src/shared/feedback/feedback';
import { themed } from '../../../theme';
import BlackScreen, { BarButton } from '../BlackScreen';
import Fitted from '../Fitted';
import { captionOf } from '../labels';
import NoteSheet from '../NoteSheet';
import { ON_BLACK } from '../onBlack';
import Still, { useStillStatus } from '../Still';
import Tool from '../Tool';
import LabelSheet from './LabelSheet';
import MarkCanvas from './MarkCanvas';
import { Palette, ToolChoice } from './MarkTools';
import { useMarkEditor } from './useMarkEditor';

function getHint(state, tool) {
  if (isFull(state) && tool !== 'select') return t('evidence.annotate.full', { max: LIMITS.marks });
  return t(`evidence.annotate.hint.${state.selected === null ? tool : 'selected'}`);
}

export default function Annotator({ evidence, paging, pen, onDone }) {
  const styles = useStyles();
  const editor = useMarkEditor(evidence);
  const { state, dispatch } = editor;
  const [noting, setNoting] = useState(false);
  const own = useMayChange(evidence);
  const editable = !useReadOnly({ projectId: evidence.projectId }) && own;
  const { isLoading, error: imageError } = useStillStatus(evidence);
  const canDraw = editable && !imageError;
  const caption = captionOf(evidence);

  const step = (name, by) =>
    paging.count > 1 && (
      <Tool
        icon={by < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(`evidence.${name}`)}
        disabled={paging.index + by < 0 || paging.index + by >= paging.count}
        onPress={async () => (await editor.mayLeave()) && paging.go(paging.index + by)}
      />
    );

  const actions = (
    <>
      <BarButton
        icon="corner-up-left"
        label={t('evidence.annotate.undo')}
        disabled={!state.past.length}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <BarButton
        icon="corner-up-right"
        label={t('evidence.annotate.redo')}
        disabled={!state.future.length}
        onPress={() => dispatch({ type: 'redo' })}
      />
      <Button variant="success" title={t('common.done')} onPress={onDone} />
    </>
  );

  return (
    <BlackScreen
      title={t('evidence.annotate.title')}
      detail={
        paging.count > 1 && t('evidence.position', { at: paging.index + 1, of: paging.count })
      }
      actions={actions}
    >
      <ReadOnlyNotice projectId={evidence.projectId} style={styles.notice} />
      {!own && <Notice icon="lock" message={t('evidence.onlyOwn')} style={styles.notice} />}
      {imageError && (
        <Notice tone="warning" message={messageOf(imageError)} style={styles.notice} />
      )}
      {editor.error && (
        <Notice
          tone="danger"
          title={t('evidence.annotate.notSaved')}
          message={messageOf(editor.error)}
          onPress={editor.retry}
          style={styles.notice}
        />
      )}
      <Fitted evidence={evidence}>
        {(frame) => (
          <MarkCanvas editor={editor} frame={frame} disabled={!canDraw} {...pen}>
            <Still evidence={evidence} />
            {isLoading && <Spinner />}
          </MarkCanvas>
        )}
      </Fitted>
      {canDraw && (
        <Text
          role="status"
          variant="small"
          align="center"
          color={ON_BLACK.secondary}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.hint}
        >
          {getHint(state, pen.tool)}
        </Text>
      )}
      <Stack row wrap gap="xs" justify="center" style={styles.controls}>
        {canDraw && <Palette editor={editor} style={styles.group} {...pen} />}
        {canDraw && <ToolChoice editor={editor} style={styles.group} {...pen} />}
        <Stack row gap="xs" style={styles.group}>
          {step('previous', -1)}
          <Tap
            label={[t('evidence.noteAndTag'), caption].filter(Boolean).join(': ')}
            disabled={!editable}
            onPress={() => setNoting(true)}
            style={styles.note}
          >
            <Icon name="message-square" color={ON_BLACK.text} />
            <Text weight="medium" color={ON_BLACK.text} numberOfLines={1} style={styles.caption}>
              {caption || t('evidence.noteAndTag')}
            </Text>
          </Tap>
          {step('next', 1)}
        </Stack>
      </Stack>
      {state.label && <LabelSheet editor={editor} />}
      {noting && <NoteSheet evidence={evidence} onClose={() => setNoting(false)} />}
    </BlackScreen>
  );
}

const useStyles = themed(({ radius, size, space }) => ({
  notice: { marginHorizontal: space.sm, marginBottom: space.sm },
  // Limited to one line: a change in height would resize the canvas during a gesture.
  hint: { paddingTop: space.sm, paddingHorizontal: space.sm },
  // Three rows on an upright phone, and one on a phone held sideways or a desktop.
  controls: { padding: space.sm, columnGap: space.lg },
  group: { flexGrow: 1, flexBasis: 250, maxWidth: 420 },
  note: {
    flex: 1,
    minHeight: size.main,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: ON_BLACK.control,
  },
  caption: { flexShrink: 1 },
}));
