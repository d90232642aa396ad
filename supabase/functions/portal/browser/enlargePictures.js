/** Opens a tapped picture or clip over the page, at full size and with its marks. */
export function enlargePictures() {
  const [dialog, title, stage, zoom, close] = [
    'enlarged',
    'enlarged-title',
    'stage',
    'zoom',
    'close',
  ].map((id) => document.getElementById(id));
  let zoomed = false;

  function setZoomed(next) {
    zoomed = next;
    zoom.textContent = zoomed ? 'Zoom out' : 'Zoom in';
    stage.style.setProperty('--zoom', zoomed ? 3 : 1);
    stage.scrollTo(
      (stage.scrollWidth - stage.clientWidth) / 2,
      (stage.scrollHeight - stage.clientHeight) / 2,
    );
  }

  function open(link) {
    const isVideo = link.hash === '#video';
    const picture = Object.assign(document.createElement('div'), { className: 'picture' });
    picture.append(...link.cloneNode(true).children);
    picture.style.setProperty('--shape', link.offsetWidth / link.offsetHeight);

    // The small copy shows until the full one has loaded over it.
    const small = picture.querySelector('img');
    const player = { controls: true, autoplay: true, playsInline: true };
    const full = document.createElement(isVideo ? 'video' : 'img');
    small.after(Object.assign(full, isVideo ? player : { alt: '' }, { src: link.href }));

    title.textContent = small.alt;
    zoom.hidden = isVideo;
    stage.replaceChildren(picture);
    dialog.showModal();
    setZoomed(false);
  }

  for (const link of document.querySelectorAll('a.picture')) {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      open(link);
    });
  }
  zoom.addEventListener('click', () => setZoomed(!zoomed));
  close.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => stage.replaceChildren());
}
