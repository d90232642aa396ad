const MAX_CHARACTERS = 60;

/** Any title as a file name that every system accepts. An extension at its end is kept. */
export function safeFileName(name) {
  const [, title, extension = ''] = name.match(/^([^]*?)(\.\w{2,4})?$/);
  const plain = title.replace(/[\0-\x1f\x7f"#%*/:<>?[\\\]^`{|}\u202a-\u202e\s]+/g, ' ');
  const stem = Array.from(plain).slice(0, MAX_CHARACTERS).join('');
  return (stem.replace(/^[. ]+|[. ]+$/g, '') || 'Ridgebook') + extension;
}
