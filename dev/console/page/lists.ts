import type { ConsoleSnapshot } from '../snapshot';
import { createElement, createTimeElement, renderList } from './dom';

function createLinkedText(text: string): (Node | string)[] {
  // `split` puts each captured URL at an odd index.
  return text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) =>
      index % 2 === 1 ? createElement('a', { href: part, target: '_blank' }, part) : part,
    );
}

function createMessage(ts: string, recipient: string, title: string, text: string): HTMLElement[] {
  return [
    createElement('strong', {}, title),
    createElement('p', { className: 'note' }, createTimeElement(ts), ` to ${recipient}`),
    createElement('p', {}, ...createLinkedText(text.trim())),
  ];
}

export function renderLists({ unclaimedCollars, pushes, mail }: ConsoleSnapshot): void {
  renderList('unclaimed', unclaimedCollars, 'Provisioning collars…', ({ id, serial }) => [
    createElement('img', { src: `/collars/${id}/qr.svg`, alt: `QR code of collar ${serial}` }),
    createElement('code', {}, serial),
  ]);
  renderList(
    'pushes',
    pushes,
    'No pushes yet. Send a dog out of its fence to raise one.',
    ({ ts, to, alert, deviceCount }) =>
      createMessage(ts, deviceCount > 0 ? to : `${to} (app not open)`, alert.title, alert.message),
  );
  renderList(
    'mail',
    mail,
    'No e-mail yet. Sign-in links, invites and unconfirmed alerts arrive here.',
    ({ ts, to, subject, text }) => createMessage(ts, to, subject, text),
  );
}
