import { AppMark, Stack, Text } from '../../components/ui';
import { useAccess } from '../../src/shared/query/storeContext';

/** The workspace's mark and name, atop the side rail and More. */
export default function WorkspaceBadge({ detail }) {
  const { workspaceName } = useAccess();
  return (
    <Stack row>
      <AppMark size={40} />
      <Stack grow gap="none">
        <Text weight="bold" numberOfLines={2}>
          {workspaceName}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
