// What Apple asks an app to declare. All of it goes only to the operator's own server.
const COLLECTED = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'PhotosorVideos',
  'AudioData',
  'OtherFinancialInfo',
  'OtherUserContent',
  'UserID',
  'DeviceID',
];

// React Native and Expo's modules call these, for the reasons that Apple's codes stand for.
const REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  DiskSpace: 'E174.1',
  SystemBootTime: '35F9.1',
};

const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

module.exports = { privacyManifest };
