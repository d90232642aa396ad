import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { readColor } from '#invoicing/paper/colors.js';
import { leave } from '../../components/navigation/navigationRef';
import { FormScreen, LoadedScreen, Notice, ReadOnlyNotice, ScrollBody } from '../../components/ui';
import { saveBranding } from '../../src/features/branding/api';
import { useProfile } from '../../src/features/branding/queries';
import { t } from '../../src/i18n';
import { offerUpgrade, toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { useWide } from '../../theme';
import ColorSection from './ColorSection';
import DocumentFields, { documentRules, typedValues } from './DocumentFields';
import LivePreview from './LivePreview';
import LogoSection from './LogoSection';
import TemplateSection from './TemplateSection';

const color = rules.typed((text) => {
  const value = readColor(text);
  return value ? { value } : { error: t('branding.color.unreadable') };
});

const brandingRules = {
  logo: z.any(),
  logoTone: rules.choice(),
  logoSize: rules.choice(),
  primaryColor: color,
  accentColor: color,
  templateId: rules.choice(),
  photosPerRow: z.number().nullable(),
};

const schema = z.object({ ...brandingRules, ...documentRules });

const partOf = (values, shape) =>
  Object.fromEntries(Object.keys(shape).map((key) => [key, values[key]]));

function BrandingForm({ profile, navigation }) {
  const store = useStore();
  const locked = !useAccess().has('branding');
  const wide = useWide();
  const [enlarged, setEnlarged] = useState(false);
  const form = useRuledForm(schema, typedValues(schema, profile, useFormat()));

  // The enlarged preview hides the fields, so a failed validation must collapse it.
  useEffect(() => {
    const callback = ({ errors }) => {
      if (Object.keys(errors).length > 0) setEnlarged(false);
    };
    return form.subscribe({ formState: { errors: true }, callback });
  }, [form]);

  async function save(values) {
    await saveBranding(store, partOf(values, brandingRules), partOf(values, documentRules));
    toast(t('branding.saved'));
    leave(navigation);
  }

  return (
    <FormScreen title={t('branding.title')} form={form} onSave={save} scroll={false} width="wide">
      <View style={[styles.fill, wide && styles.sideBySide]}>
        <LivePreview {...{ schema, profile, enlarged }} onEnlarge={setEnlarged} />
        <View style={wide ? styles.controls : [styles.fill, enlarged && styles.hidden]}>
          <ScrollBody>
            <ReadOnlyNotice />
            {locked && (
              <Notice
                icon="lock"
                message={t('branding.tryIt')}
                onPress={() => offerUpgrade('branding')}
              />
            )}
            <LogoSection />
            <ColorSection />
            <TemplateSection />
            <DocumentFields hint={locked ? t('branding.onEveryPlan') : undefined} />
          </ScrollBody>
        </View>
      </View>
    </FormScreen>
  );
}

export default function BrandingScreen({ navigation }) {
  return (
    <LoadedScreen title={t('branding.title')} query={useProfile()}>
      {(profile) => <BrandingForm profile={profile} navigation={navigation} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  controls: { width: 380 },
  hidden: { display: 'none' },
});
