const scale = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 },
  radius: { small: 8, control: 12, card: 16, round: 999 },
  size: { touch: 44, row: 48, main: 56, shutter: 76 },
  width: { narrow: 480, page: 760, wide: 1200, rail: 232, dashboard: 900 },
  font: {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
  },
};

const pair = (text, tint) => ({ text, tint });

export const light = {
  ...scale,
  dark: false,
  colors: {
    page: '#F2F2F7',
    surface: '#FFFFFF',
    sunken: '#E6E8EE',
    border: '#E5E7EB',
    outline: '#868C98',
    text: '#0A0A0A',
    secondary: '#4C515B',
    placeholder: '#686E7A',
    primary: '#006BE0',
    link: '#0062CE',
    onFill: '#FFFFFF',
    success: '#167F3D',
    successFill: '#167F3D',
    warning: '#9A6306',
    danger: '#DE0C00',
    dangerFill: '#DE0C00',
    scrim: 'rgba(0, 0, 0, 0.4)',
  },
  tones: {
    info: pair('#004F9E', '#E8F0FE'),
    success: pair('#195F2B', '#E9F7EF'),
    warning: pair('#675117', '#FFF7CC'),
    danger: pair('#A30900', '#FDECEA'),
    neutral: pair('#4C515B', '#EEF2F6'),
  },
  shadow: '0 1px 6px rgba(0, 0, 0, 0.04)',
};

export const dark = {
  ...scale,
  dark: true,
  colors: {
    page: '#0A0B10',
    surface: '#141720',
    sunken: '#222733',
    border: '#262B36',
    outline: '#6E7685',
    text: '#F3F5F8',
    secondary: '#A4ACB9',
    placeholder: '#8C94A2',
    primary: '#176CFF',
    link: '#54A6FF',
    onFill: '#FFFFFF',
    success: '#22C55E',
    successFill: '#167F3D',
    warning: '#F6B73C',
    danger: '#FF453A',
    dangerFill: '#ED0D00',
    scrim: 'rgba(0, 0, 0, 0.66)',
  },
  tones: {
    info: pair('#73B8FF', '#12233A'),
    success: pair('#3DDC84', '#10281A'),
    warning: pair('#F0CF75', '#2E2615'),
    danger: pair('#FF8A80', '#351614'),
    neutral: pair('#A4ACB9', '#1A1F29'),
  },
  shadow: '0 1px 6px rgba(0, 0, 0, 0.3)',
};
