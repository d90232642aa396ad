import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../components/navigation/useBackButton';
import { Button, IconButton, Stack, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { useWide } from '../../theme';
import { useEvidenceActions } from './actions/useEvidenceActions';
import Tool from './Tool';

/** What can be done to the selected evidence. Any of it that succeeds ends the selection. */
export default function SelectionBar({ ids, projectId, onEnd }) {
  const wide = useWide();
  const actions = useEvidenceActions({ ids, projectId, onChanged: onEnd });
  const isFocused = useIsFocused();
  useBackButton(isFocused ? onEnd : null);
  const tool = { onPage: true, disabled: !ids.length };
  return (
    <Stack row={wide} gap="sm">
      <Stack row gap="xs" style={wide && styles.half}>
        <IconButton icon="x" label={t('evidence.endSelection')} onPress={onEnd} />
        <Text role="status" weight="semibold" style={styles.count}>
          {t('evidence.selected', { count: ids.length })}
        </Text>
        {actions.attach && (
          <Button
            title={t('evidence.attach.title')}
            disabled={!ids.length}
            onPress={actions.attach}
          />
        )}
      </Stack>
      <Stack row gap="xs" style={wide && styles.half}>
        <Tool
          {...tool}
          icon="edit-2"
          title={t('evidence.annotate.title')}
          onPress={actions.annotate}
        />
        <Tool {...tool} icon="tag" title={t('evidence.tag')} onPress={actions.tag} />
        <Tool {...tool} icon="folder" title={t('evidence.move')} onPress={actions.move} />
        <Tool
          {...tool}
          icon="trash-2"
          color="danger"
          title={t('common.delete')}
          onPress={actions.remove}
        />
      </Stack>
      {actions.sheet}
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { width: 310 }, count: { flex: 1 } });
