import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Button, PickerSheet } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { adoptWorkspace, describeMemberships } from '../../src/features/workspaces/api';
import { t } from '../../src/i18n';
import { keys } from '../../src/shared/query/keys';
import { useDiscovery } from '../auth/useDiscovery';

/** Lists the workspaces on this device at once, and any others when the server answers. */
export default function WorkspaceSwitcher({ onCreate, onClose }) {
  const { device, user, memberships, membership, unowned, openWorkspace } = useSession();
  useDiscovery();
  const all = unowned ? [...memberships, unowned] : memberships;
  const { data: named = all } = useQuery({
    queryKey: keys.device('workspaceNames', all),
    queryFn: () => describeMemberships(device, all),
    placeholderData: keepPreviousData,
  });

  async function open(key) {
    if (key === unowned?.key) await adoptWorkspace(device, user, unowned);
    await openWorkspace({ key });
  }

  return (
    <PickerSheet
      title={t('account.workspaces')}
      options={named.map(({ key, name, userId }) => ({
        value: key,
        label: name,
        detail: !userId && t('account.noAccountYet'),
      }))}
      value={membership.key}
      onPick={open}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          title={t('account.newWorkspace')}
          onPress={onCreate}
        />
      }
    />
  );
}
