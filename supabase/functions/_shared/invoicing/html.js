const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function fragment(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(fragment).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Template tag for HTML and SVG. Every value is escaped unless it is itself `markup`. */
export const markup = (strings, ...values) =>
  new Markup(strings.reduce((text, part, index) => text + fragment(values[index - 1]) + part));

/** Marks the product's own CSS or script as safe. Never for anything that a user typed. */
export const trusted = (text) => new Markup(text);
