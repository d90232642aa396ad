import { t } from '../../../src/i18n';
import Text from '../Text';
import ButtonPair from './ButtonPair';
import SheetFrame from './SheetFrame';

export default function QuestionSheet({
  title,
  message,
  action,
  cancel = t('common.cancel'),
  destructive,
  answer,
}) {
  const decline = () => answer(false);
  const buttons = (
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
