import { useState } from 'react';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import Icon from '../Icon';
import Row from '../Row';
import SearchBox from '../SearchBox';
import Stack from '../Stack';
import Text from '../Text';
import Sheet from './Sheet';

/** Keeps its own text: props reach a `Layer` one render late, which would upset a phone's cursor. */
function Search({ initial, onSearch }) {
  const [text, setText] = useState(initial);
  const change = (typed) => {
    setText(typed);
    onSearch(typed);
  };
  return <SearchBox value={text} onChange={change} />;
}

/**
 * Picks from `options` of `{ value, label, detail }`. When `value` is an array the rows are
 * checkboxes and the sheet stays open. With `onSearch`, the caller narrows the options.
 */
export default function PickerSheet({
  options,
  value,
  onPick,
  search,
  onSearch,
  emptyText,
  ...sheet
}) {
  const styles = useStyles();
  const many = Array.isArray(value);
  const pick = (picked, chosen) => {
    if (many) return onPick(chosen ? value.filter((each) => each !== picked) : [...value, picked]);
    sheet.onClose();
    return onPick(picked);
  };
  return (
    <Sheet {...sheet}>
      {onSearch && <Search initial={search} onSearch={onSearch} />}
      <Stack gap="sm" role={many ? 'group' : 'radiogroup'}>
        {options.map((option) => {
          const chosen = many ? value.includes(option.value) : option.value === value;
          const shape = many ? 'square' : 'circle';
          return (
            <Row
              key={option.value}
              role={many ? 'checkbox' : 'radio'}
              aria-checked={chosen}
              title={option.label}
              detail={option.detail}
              right={
                <Icon
                  name={chosen ? `check-${shape}` : shape}
                  color={chosen ? 'link' : 'outline'}
                />
              }
              onPress={() => pick(option.value, chosen)}
              style={[styles.option, chosen && styles.chosen]}
            />
          );
        })}
      </Stack>
      {!options.length && (
        <Text color="secondary" align="center">
          {(!search && emptyText) || t('common.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = themed(({ colors, radius }) => ({
  option: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
  chosen: { borderColor: colors.link },
}));
