import { Button, PickerSheet } from '../../components/ui';
import { t } from '../../src/i18n';
import { useProjectChoices } from '../projects/useProjectChoices';

/** Checks any number of open projects. `value` and what `onPick` gets are lists of ids. */
export default function ProjectsSheet(picker) {
  return (
    <PickerSheet
      title={t('team.member.assign')}
      footer={<Button title={t('common.done')} onPress={picker.onClose} />}
      {...useProjectChoices()}
      {...picker}
    />
  );
}
