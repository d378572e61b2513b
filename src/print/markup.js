const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except its own results. Arrays are concatenated and null
 * is omitted. The result's `source` is the HTML text.
 */
export function markup(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}
