import { useState } from 'react';
import { useProjectPages } from '../../src/features/projects/queries';
import { t } from '../../src/i18n';

/**
 * The props that make a `PickerSheet` or `SelectField` offer projects, with or without the
 * `archived` ones. `none` labels a null choice.
 */
export function useProjectChoices({ none, archived } = {}) {
  const [search, onSearch] = useState('');
  const { data: projects = [] } = useProjectPages({
    status: archived ? undefined : 'open',
    search,
  });
  const options = projects.map(({ id, name, clientName }) => ({
    value: id,
    label: name,
    detail: clientName,
  }));
  return {
    options: none && !search ? [{ value: null, label: none }, ...options] : options,
    search,
    onSearch,
    emptyText: t('projects.empty'),
  };
}
