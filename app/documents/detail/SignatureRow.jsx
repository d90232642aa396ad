import { Stack, Text } from '../../../components/ui';
import SignatureImage from '../../../components/ui/SignatureImage';
import { themed } from '../../../theme';

export default function SignatureRow({ label, file }) {
  return (
    <Stack row wrap justify="space-between" style={useStyles().row}>
      <Text color="secondary">{label}</Text>
      <SignatureImage file={file} label={label} />
    </Stack>
  );
}

const useStyles = themed(({ space }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
