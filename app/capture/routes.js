import CaptureScreen from './CaptureScreen';

export const routes = [
  {
    name: 'Capture',
    path: 'capture',
    component: CaptureScreen,
    tab: true,
    black: true,
    icon: 'camera',
  },
];
