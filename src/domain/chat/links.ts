import LinkifyIt from 'linkify-it';

// Web and mail addresses only: a message must not launch anything else.
const linkify = new LinkifyIt().add('ftp:', null).add('//', null);

interface TextPart {
  text: string;
  url?: string;
}

export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const match of linkify.match(text) ?? []) {
    const url = match.schema === '' ? `https://${match.raw}` : match.url;
    parts.push({ text: text.slice(offset, match.index) }, { text: match.raw, url });
    offset = match.lastIndex;
  }
  return [...parts, { text: text.slice(offset) }].filter((part) => part.text !== '');
}
