import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MAX_HTML_BYTES } from '#invoicing/paper/sizes.js';
import HtmlPage from '../../components/ui/HtmlPage';
import { sharePdf } from '../../lib/pdf';
import { readProfile } from '../../src/features/branding/api';
import { NAVY, ORANGE, addNumbered, logoPng } from '../support/branding';
import { launchApp, press, type } from './support/app';

function offer(picker, name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  picker.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri }] });
}

const expectInPreview = (words) =>
  waitFor(() => expect(screen.getByLabelText('Preview').props.source.html).toContain(words));

test('a logo from the library, a color and a template reach the shared PDF', async () => {
  const store = await launchApp({ plan: 'professional', prepare: addNumbered });
  await press('More', 'tab');
  await press('Branding');
  await expectInPreview('Dana Reyes');

  offer(launchImageLibraryAsync, 'logo.png', await logoPng(500, 100));
  await press('Library');
  await screen.findByDisplayValue(NAVY);
  offer(getDocumentAsync, 'quote.png', 'Not a picture');
  await press('File');
  await screen.findByText(/quote\.png is not a JPEG, PNG or WebP/);
  await press('OK');
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Camera');
  await press('OK');
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await expectInPreview('alt="Logo"');

  await press('Modern', 'radio');
  await press('A4', 'radio');
  await type('Main color', 'blue');
  await press('Save');
  await screen.findByText(/Enter a hex color/);
  await expectInPreview(`background: ${NAVY}`);
  await type('Main color', '#17e');
  await expectInPreview('background: #1177EE');
  await press('Save');
  await screen.findByText('Branding saved');
  expect(await readProfile(store)).toMatchObject({
    templateId: 'modern',
    primaryColor: '#1177EE',
    accentColor: ORANGE,
    logo: { width: 500, height: 100 },
  });

  await press('Money', 'tab');
  await press(/INV-0001/);
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[{ html, ...sheet }]] = printToFileAsync.mock.calls;
  expect(sheet).toMatchObject({ width: 595, height: 842, margins: { top: 36, left: 36 } });
  expect(html).toMatch(/#1177EE.*data:image\/png/s);
  expect(html.includes('@page')).toBe(Platform.OS === 'android');
  expect(html.includes('<script>')).toBe(Platform.OS === 'ios');
  expect(decodeURI(shareAsync.mock.calls[0][0])).toMatch(/INV-0001 from Summit Roofing\.pdf$/);
});

test('on Free, business details are saved, and saving branding offers the upgrade', async () => {
  const store = await launchApp();
  await press('More', 'tab');
  await press('Business details');
  await type('Business name', 'Peak Roofing');
  await type('License number', 'RC-48213');
  await type('Default tax rate', '8,25');
  await press('Save');
  await screen.findByText('Business details saved');

  await press('Branding');
  await expectInPreview('Tax (8.25%)');
  await press('Compact', 'radio');
  await press('Save');
  await press('Not now');
  expect(await readProfile(store)).toMatchObject({
    name: 'Peak Roofing',
    licenseNumber: 'RC-48213',
    templateId: 'classic',
  });
});

test('the preview remounts with the latest HTML after its process is killed', async () => {
  render(<HtmlPage html="initial" reveal=".letterhead" />);
  screen.rerender(<HtmlPage html="edited" reveal=".letterhead" />);
  const killedView = screen.getByLabelText('Preview');
  fireEvent(killedView, Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone');
  expect(killedView).not.toBeOnTheScreen();
  await expectInPreview('edited');
});

test('HTML over the size limit is rejected with a message', async () => {
  const html = 'x'.repeat(MAX_HTML_BYTES + 1);
  await expect(sharePdf({ html, name: 'Invoice', paper: 'letter' })).rejects.toThrow(/over 15 MB/);
});

test('saving an invalid field collapses the enlarged preview to show the error', async () => {
  await launchApp({ plan: 'professional' });
  await press('More', 'tab');
  await press('Branding');
  await type('Main color', 'blue');
  await press('Enlarge preview');
  await press('Save');
  expect(await screen.findByText(/Enter a hex color/)).toBeVisible();
});
