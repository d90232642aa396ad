import { View } from 'react-native';
import { MARK_COLORS } from '#invoicing/annotations.js';
import { Icon, Stack, Tap } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import { ON_BLACK } from '../onBlack';
import Tool from '../Tool';

const TOOLS = { arrow: 'arrow-up-right', box: 'square', text: 'type', select: 'move' };

/** The colors, and what can be done to the selected mark. */
export function Palette({ editor: { state, dispatch }, color, onColor, style }) {
  const styles = useStyles();
  const mark = state.marks[state.selected];
  const choose = (chosen) => {
    onColor(chosen);
    dispatch({ type: 'recolor', color: chosen });
  };
  return (
    <Stack row gap="xs" style={style}>
      <View role="radiogroup" aria-label={t('evidence.annotate.colors')} style={styles.colors}>
        {Object.entries(MARK_COLORS).map(([name, { fill, edge }]) => {
          const chosen = name === (mark?.color ?? color);
          return (
            <Tap
              key={name}
              role="radio"
              aria-checked={chosen}
              label={t(`evidence.annotate.color.${name}`)}
              onPress={() => choose(name)}
              style={styles.color}
            >
              <View style={[styles.swatch, { backgroundColor: fill }, chosen && styles.chosen]}>
                {chosen && <Icon name="check" color={edge} />}
              </View>
            </Tap>
          );
        })}
      </View>
      <Tool
        icon="edit-2"
        label={t('evidence.annotate.editText')}
        disabled={mark?.kind !== 'text'}
        onPress={() => dispatch({ type: 'editLabel' })}
      />
      <Tool
        icon="trash-2"
        label={t('evidence.annotate.deleteMark')}
        disabled={!mark}
        onPress={() => dispatch({ type: 'remove' })}
      />
    </Stack>
  );
}

export function ToolChoice({ editor, tool, onTool, style }) {
  const choose = (chosen) => {
    onTool(chosen);
    if (chosen !== 'select') editor.dispatch({ type: 'deselect' });
  };
  return (
    <Stack row gap="xs" role="radiogroup" aria-label={t('evidence.annotate.tools')} style={style}>
      {Object.entries(TOOLS).map(([name, icon]) => (
        <Tool
          key={name}
          role="radio"
          icon={icon}
          title={t(`evidence.annotate.tool.${name}`)}
          on={name === tool}
          onPress={() => choose(name)}
        />
      ))}
    </Stack>
  );
}

const useStyles = themed(({ radius, size }) => ({
  colors: { flex: 1, flexDirection: 'row' },
  color: { flex: 1, height: size.main, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: ON_BLACK.text,
    borderRadius: radius.round,
  },
  chosen: { width: 44, height: 44 },
}));
