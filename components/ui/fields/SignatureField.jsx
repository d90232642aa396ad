import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { signatureSvg } from '#invoicing/signature.js';
import { t } from '../../../src/i18n';
import { storeBytes } from '../../../src/shared/media/localFiles';
import { useStore } from '../../../src/shared/query/storeContext';
import { askToDiscard } from '../../navigation/useDiscardGuard';
import IconButton from '../IconButton';
import ButtonPair from '../sheets/ButtonPair';
import Sheet from '../sheets/Sheet';
import SignatureImage from '../SignatureImage';
import SignaturePad from '../SignaturePad';
import Stack from '../Stack';
import Tap from '../Tap';
import Text from '../Text';
import FieldFrame from './FieldFrame';
import Opener from './Opener';
import { useErrorAnchor } from './useErrorAnchor';

function SignatureSheet({ title, onSigned, onClose }) {
  const store = useStore();
  const [strokes, setStrokes] = useState([]);
  const [refused, setRefused] = useState({});
  const problem = refused.strokes === strokes && refused.error;

  async function finish() {
    const { svg, width, height, error } = signatureSvg(strokes);
    if (error) return setRefused({ strokes, error });
    const kind = { variant: 'signature', mime: 'image/svg+xml', width, height };
    onSigned(await storeBytes(store, new TextEncoder().encode(svg), kind));
    onClose();
  }

  async function confirmClose() {
    if (strokes.length === 0 || (await askToDiscard())) onClose();
  }

  const buttons = (
    <ButtonPair
      cancel={{ title: t('common.clear'), onPress: () => setStrokes([]) }}
      action={{ title: t('common.done'), onPress: finish }}
    />
  );
  return (
    <Sheet title={title} scroll={false} onClose={confirmClose} footer={buttons}>
      <SignaturePad label={t('documents.signature.pad')} {...{ strokes, setStrokes }} />
      <Text
        role={problem ? 'alert' : undefined}
        variant="small"
        align="center"
        color={problem ? 'danger' : 'secondary'}
      >
        {problem || t('documents.signature.hint')}
      </Text>
    </Sheet>
  );
}

/**
 * The form's field `name`, a drawn signature. Its value is null, the values of a new `files` row
 * from `storeBytes` (which have no `ownerId`), or an existing `files` row.
 */
export default function SignatureField({ name, label, required, hint }) {
  const { field, fieldState } = useController({ name });
  const anchor = useErrorAnchor(field);
  const [signing, setSigning] = useState(false);
  const { value, onChange } = field;
  const sign = () => {
    Keyboard.dismiss();
    setSigning(true);
  };
  return (
    <FieldFrame {...{ label, required, hint }} error={fieldState.error?.message}>
      {value ? (
        <Stack row justify="space-between" style={styles.signed}>
          <Tap label={t('documents.signature.again', { label })} onPress={sign}>
            <SignatureImage file={value} label={label} />
          </Tap>
          <IconButton
            icon="trash-2"
            size={20}
            color="secondary"
            label={t('documents.signature.remove')}
            onPress={() => onChange(null)}
          />
        </Stack>
      ) : (
        <Opener
          ref={anchor}
          label={label}
          placeholder={t('documents.signature.add')}
          icon="edit-3"
          onPress={sign}
        />
      )}
      {signing && (
        <SignatureSheet title={label} onSigned={onChange} onClose={() => setSigning(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ signed: { paddingVertical: 12 } });
