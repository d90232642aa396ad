import { useWatch } from 'react-hook-form';
import { SelectField } from '../../components/ui';
import { useProject } from '../../src/features/projects/queries';
import { t } from '../../src/i18n';
import { useProjectChoices } from './useProjectChoices';

/** The form's field `name`, a project's id. Unless `required`, `none` labels the choice of no project. */
export default function ProjectField({
  name,
  label = t('projects.one'),
  none = t('projects.none'),
  archived,
  ...field
}) {
  const { data: project } = useProject(useWatch({ name }));
  const choices = useProjectChoices({ none: !field.required && none, archived });
  return <SelectField name={name} label={label} display={project?.name} {...choices} {...field} />;
}
