const pickedOf = (file) => ({
  name: file.name,
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
});

export function pickImages({ source = 'library', multiple = false } = {}) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png,image/webp',
    hidden: true,
    multiple,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files, pickedOf));
      input.remove();
    };
    input.click();
  });
}
