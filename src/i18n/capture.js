export const capture = {
  camera: {
    denied: {
      title: 'Ridgebook needs the camera',
      message: 'Camera access is turned off. Allow it in Settings to take photos.',
    },
  },
  image: {
    unknown: '%{name} is not a JPEG, PNG or WebP image. Save it as one of those, then try again.',
    damaged: '%{name} is damaged or incomplete, so it cannot be opened.',
    tooHeavy: '%{name} is %{size} MB. The limit for an image is %{max} MB.',
    tooLarge: '%{name} has %{size} megapixels. The limit is %{max}.',
  },
  field: {
    camera: 'Take photo',
    library: 'Choose photo',
    remove: 'Remove photo',
    view: 'Enlarge: %{label}',
  },
};
