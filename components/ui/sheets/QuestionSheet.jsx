import { t } from '../../../src/i18n';
import { signInFor } from '../../navigation/navigationRef';
import Text from '../Text';
import ButtonPair from './ButtonPair';
import SheetFrame from './SheetFrame';

export default function QuestionSheet({
  title,
  message,
  action,
  cancel = t('common.cancel'),
  destructive,
  failure,
  answer,
  onLeave,
}) {
  const decline = () => answer(false);
  const signIn = signInFor(failure);
  const leaveToSignIn = () => {
    decline();
    onLeave?.();
    signIn();
  };
  const buttons = signIn ? (
    <ButtonPair
      cancel={{ title: t('auth.notNow'), onPress: decline }}
      action={{ title: t('auth.signIn'), onPress: leaveToSignIn }}
    />
  ) : (
    <ButtonPair
      cancel={cancel && { title: cancel, onPress: decline }}
      action={{
        title: action,
        variant: destructive ? 'danger' : 'primary',
        onPress: () => answer(true),
      }}
    />
  );
  return (
    <SheetFrame title={title} onClose={decline} footer={buttons}>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </SheetFrame>
  );
}
