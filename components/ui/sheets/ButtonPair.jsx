import Button from '../Button';
import Stack from '../Stack';

const half = { flex: 1, paddingHorizontal: 8 };

/** Two equal buttons, from the props of each: the way out, then the action. */
export default function ButtonPair({ cancel, action }) {
  return (
    <Stack row align="stretch">
      {cancel && <Button variant="secondary" style={half} {...cancel} />}
      {action && <Button style={half} {...action} />}
    </Stack>
  );
}
