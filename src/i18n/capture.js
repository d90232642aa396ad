export const capture = {
  mode: 'Camera mode',
  type: { photo: 'Photo', video: 'Video' },
  shutter: { photo: 'Take photo', video: 'Start recording', stop: 'Stop recording' },
  starting: 'Starting the camera',
  close: 'Close camera',
  flip: 'Flip camera',
  torch: 'Torch',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  recording: 'REC %{time}',
  silent: 'The microphone is not available, so videos have no sound.',
  clipLimit: {
    title: 'Video saved',
    message: 'A video stops by itself at the limit of %{max} MB. Record another to carry on.',
  },
  saved: 'saved',
  savedCount: '%{count} saved',
  shot: {
    stamped: '%{name} %{number}',
    stamping: '%{name} %{number}, stamping',
    failed: '%{name} %{number}, not stamped',
  },
  project: {
    title: 'Save to project',
    choose: 'Choose a project',
    current: 'Project: %{name}',
    none: 'Photos belong to a project. Make your first one below.',
    noneAssigned: 'You have no projects yet. Ask an admin to assign you one.',
  },
  allow: {
    phone: 'Allow it for Ridgebook in Settings.',
    browser: 'Allow it in this site’s settings, behind the icon beside the address bar.',
    open: 'Open Settings',
  },
  camera: {
    denied: {
      title: 'Camera access is off',
      message: 'Ridgebook needs the camera to take photos.',
    },
    missing: {
      title: 'No camera found',
      message: 'Connect one, or use Import to add photos that you already have.',
    },
    failed: {
      title: 'The camera did not start',
      message: 'Another app may be using it. Close that app, then try again.',
    },
  },
  location: {
    locked: { short: 'Location', title: 'Location needs an upgrade' },
    searching: {
      short: 'Locating',
      title: 'Locating',
      message:
        'Keep shooting. A shot gets its coordinates if they arrive within 15 seconds, and says “Location unavailable” if not.',
    },
    located: {
      short: 'Located',
      title: 'Located',
      message: 'Each shot is stamped with these coordinates and their accuracy.',
    },
    refused: {
      short: 'No location',
      title: 'No location access',
      message: 'Without it, shots are stamped “Location unavailable”.',
    },
  },
  import: {
    action: 'Import',
    leftOut: { one: '1 file was not imported', other: '%{count} files were not imported' },
  },
  image: {
    unknown: '%{name} is not a JPEG, PNG or WebP image. Save it as one of those, then try again.',
    damaged: '%{name} is damaged or incomplete, so it cannot be opened.',
    tooHeavy: '%{name} is %{size} MB. The limit for an image is %{max} MB.',
    tooLarge: '%{name} has %{size} megapixels. The limit is %{max}.',
  },
  failure: {
    title: {
      one: '1 shot is kept but not stamped yet',
      other: '%{count} shots are kept but not stamped yet',
    },
    notTaken: 'The camera did not deliver that shot. Take it again.',
    unreadable: 'The original cannot be read as an image. It is kept as it is.',
    unreadableVideo: 'This device cannot open the video. The original is kept as it is.',
    interrupted: 'Stamping was interrupted. Close other apps, then try again.',
    toolsMissing: 'This browser needs a connection once to fetch its picture tools.',
    cannotEncode: 'This device cannot stamp a video. One that can will do it on opening this clip.',
  },
  field: {
    camera: 'Take photo',
    library: 'Choose photo',
    remove: 'Remove photo',
    view: 'Enlarge: %{label}',
  },
};
