const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

// Only the type is exported, so the `html` template is the one way to create markup.
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

/** `false`, null and undefined render nothing, as in JSX. */
export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function serializeContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Escapes every interpolated value that this template did not itself produce. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + serializeContent(values[index])).join(''),
  );
}
