import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Empty,
  Form,
  Loaded,
  Row,
  Screen,
  Section,
  TextField,
  ValueRow,
} from '../../components/ui';
import {
  checkFactorCode,
  dropFactor,
  enrollFactor,
  readFactors,
} from '../../src/features/auth/factors';
import { schemas } from '../../src/features/auth/schemas';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useRuledForm, useSubmit } from '../../src/shared/forms/useRuledForm';
import { keys } from '../../src/shared/query/keys';
import { useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';

function CodeForm({ heading, onCode, ...button }) {
  const form = useRuledForm(schemas.code, { code: '' });
  const submit = useSubmit(form, ({ code }) => onCode(code));
  return (
    <Form form={form} onSubmit={submit.run}>
      <Section title={heading}>
        <TextField large name="code" kind="code" label={t('auth.code')} />
      </Section>
      <Button main onPress={submit.run} busy={submit.busy} {...button} />
    </Form>
  );
}

function Enrollment({ supabase, onDone }) {
  const styles = useStyles();
  const [factor, setFactor] = useState(null);
  if (!factor) {
    const action = {
      title: t('account.mfa.setUp'),
      onPress: () => enrollFactor(supabase).then(setFactor),
    };
    return (
      <Empty
        icon="shield-off"
        title={t('account.mfa.offTitle')}
        message={t('account.mfa.offMessage')}
        action={action}
      />
    );
  }
  return (
    <>
      <Section title={t('account.mfa.scan')} footer={t('account.mfa.scanHint')}>
        <View style={styles.quietZone}>
          <Image
            source={{ uri: factor.qrUri }}
            cachePolicy="none"
            accessibilityLabel={t('account.mfa.qr')}
            style={styles.qr}
          />
        </View>
        <ValueRow
          stacked
          label={t('account.mfa.secret')}
          value={factor.secret.match(/.{1,4}/g).join(' ')}
        />
        <Row
          icon="copy"
          color="link"
          title={t('account.mfa.copy')}
          onPress={() => setStringAsync(factor.secret).then(() => toast(t('account.mfa.copied')))}
        />
      </Section>
      <CodeForm
        heading={t('account.mfa.check')}
        title={t('account.mfa.turnOn')}
        onCode={(code) => checkFactorCode(supabase, code, factor).then(onDone)}
      />
    </>
  );
}

export default function TwoStepScreen() {
  const { supabase, membership } = useStore();
  const factors = useQuery({
    queryKey: keys.server('factors', membership.userId),
    queryFn: () => readFactors(supabase),
  });
  const reload = () => factors.refetch();
  return (
    <Screen title={t('account.mfa.title')}>
      <Loaded query={factors}>
        {([factor]) =>
          factor ? (
            <>
              <Empty
                icon="shield"
                title={t('account.mfa.onTitle')}
                message={t('account.mfa.onMessage')}
              />
              <CodeForm
                variant="danger"
                title={t('account.mfa.turnOff')}
                onCode={(code) => dropFactor(supabase, code, factor).then(reload)}
              />
            </>
          ) : (
            <Enrollment supabase={supabase} onDone={reload} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const useStyles = themed(({ radius, space }) => ({
  // Scanners need dark on white in either theme.
  quietZone: {
    alignSelf: 'center',
    margin: space.md,
    padding: space.md,
    borderRadius: radius.small,
    backgroundColor: '#FFFFFF',
  },
  qr: { width: 200, height: 200 },
}));
