import { useController, useWatch } from 'react-hook-form';
import { Card, IconButton, Stack, SwitchRow, TextField } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import { LineAmount } from '../LineRow';
import { lineSoFar } from './documentForm';

function TaxableSwitch({ name }) {
  const { value, onChange } = useController({ name }).field;
  return <SwitchRow title={t('documents.lines.taxable')} value={value} onChange={onChange} />;
}

function LiveAmount({ name, style }) {
  return <LineAmount line={lineSoFar(useWatch({ name }))} style={style} />;
}

const Tool = (props) => <IconButton size={20} color="secondary" {...props} />;

/** The fields of the line that is being typed. `onUp` and `onDown` are null at the ends. */
export default function OpenLine({ name, onUp, onDown, onRemove }) {
  const styles = useStyles();
  return (
    <Card style={styles.frame}>
      <TextField
        required
        kind="long"
        name={`${name}.description`}
        label={t('documents.lines.description')}
        placeholder={t('documents.lines.descriptionPlaceholder')}
      />
      <Stack row gap="none" align="flex-start">
        <TextField
          required
          kind="decimal"
          name={`${name}.quantity`}
          label={t('documents.lines.quantity')}
          style={styles.half}
        />
        <TextField
          required
          kind="signed"
          name={`${name}.unitPrice`}
          label={t('documents.lines.unitPrice')}
          placeholder="0"
          style={styles.half}
        />
      </Stack>
      <TaxableSwitch name={`${name}.taxable`} />
      <Stack row gap="none" style={styles.tools}>
        <Tool icon="arrow-up" label={t('documents.lines.up')} disabled={!onUp} onPress={onUp} />
        <Tool
          icon="arrow-down"
          label={t('documents.lines.down')}
          disabled={!onDown}
          onPress={onDown}
        />
        <Tool icon="trash-2" label={t('documents.lines.remove')} onPress={onRemove} />
        <LiveAmount name={name} style={styles.half} />
      </Stack>
    </Card>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  frame: { margin: space.sm, borderRadius: radius.control, borderColor: colors.outline },
  half: { flex: 1 },
  tools: { paddingLeft: 2, paddingRight: space.lg },
}));
