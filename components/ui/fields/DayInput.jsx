import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dayLabel, dayOf } from '#invoicing/dates.js';
import { locale } from '../../../lib/locale';
import { t } from '../../../src/i18n';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import Opener from './Opener';

export default function DayInput({ label, value, max, onChange }) {
  const [open, setOpen] = useState(false);
  const picker = {
    mode: 'date',
    value: value ? parseISO(value) : new Date(),
    maximumDate: max ? parseISO(`${max}T23:59:59`) : undefined,
    onValueChange: (_event, date) => onChange(dayOf(date)),
  };
  const accept = () => {
    onChange(dayOf(picker.value));
    setOpen(false);
  };
  return (
    <>
      <Opener
        label={label}
        shown={value && dayLabel(value, locale)}
        placeholder={t('common.choose')}
        icon="calendar"
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
      />
      {open && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button title={t('common.done')} onPress={accept} />}
        >
          <DateTimePicker {...picker} display="inline" style={{ alignSelf: 'center' }} />
        </Sheet>
      )}
    </>
  );
}
