import { View } from 'react-native';
import { PLAIN_COLORS, paletteOf } from '#invoicing/paper/colors.js';
import { AppMark, Stack, Text } from '../../components/ui';
import { useLook } from '../../src/features/branding/queries';
import { useFileUri } from '../../src/shared/media/useFileUri';
import { useAccess } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import LogoPlate from './LogoPlate';

const MARK = 40;

function Mark({ look }) {
  const styles = useStyles();
  if (!look || look.primaryColor === PLAIN_COLORS.primaryColor) return <AppMark size={MARK} />;
  const { fill, onFill } = paletteOf(look).primary;
  const [initial] = look.name;
  return (
    <View aria-hidden style={[styles.mark, { backgroundColor: fill }]}>
      <Text allowFontScaling={false} variant="title" color={onFill}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

/** The workspace's logo or mark, in its color, and its name: atop the side rail and More. */
export default function WorkspaceBadge({ detail }) {
  const styles = useStyles();
  const { workspaceName } = useAccess();
  const { data: look } = useLook();
  const { uri } = useFileUri(look?.logoFileId);
  return (
    <Stack gap="sm">
      {Boolean(uri) && (
        <LogoPlate
          uri={uri}
          look={look}
          style={[styles.plate, { borderBottomColor: paletteOf(look).primary.fill }]}
        />
      )}
      <Stack row>
        {!uri && <Mark look={look} />}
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
    </Stack>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  plate: {
    height: 52,
    padding: space.sm,
    borderWidth: 1,
    borderBottomWidth: 4,
    borderColor: colors.border,
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
  },
}));
