import { Link } from '@tiptap/extension-link';
import { isAllowedLink, parseLinkAddress } from '../../src/domain/linkAddress';

export const NoteLink = Link.extend({
  inclusive: () => false,
  addAttributes: () => ({ href: { default: null } }),
  parseHTML: () => [
    {
      tag: 'a[href]',
      getAttrs: element =>
        isAllowedLink(element.getAttribute('href') ?? '') && null,
    },
  ],
  renderHTML: ({ mark }) => ['a', { href: mark.attrs.href }, 0],
}).configure({
  openOnClick: false,
  defaultProtocol: 'https',
  isAllowedUri: address => parseLinkAddress(address) !== null,
  // A bare "notes.md" or a missing space after a full stop is not meant as a link.
  shouldAutoLink: address => /^(https?:\/\/|www\.|mailto:)|@/i.test(address),
});
