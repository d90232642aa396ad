import { SelectField } from '../../components/ui';
import { t } from '../../src/i18n';
import { memberChoice } from './memberLabels';

/** The form's field `name`: which of `successors` takes over from the last admin. */
export default function SuccessorField({ name, successors }) {
  return (
    <SelectField
      required
      name={name}
      label={t('team.leave.successor')}
      hint={t('team.leave.successorHint')}
      options={successors.map(memberChoice)}
    />
  );
}
