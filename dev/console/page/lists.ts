import type { ConsoleSnapshot } from '../snapshot';
import { createElement, createTimeElement, renderList } from './dom';

function createMessage(ts: string, recipient: string, title: string, text: string): HTMLElement[] {
  return [
    createElement('strong', {}, title),
    createElement('p', { className: 'note' }, createTimeElement(ts), ` to ${recipient}`),
    createElement('p', {}, text.trim()),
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
    'No e-mail yet. An alert that no app confirms within 15 s arrives here.',
    ({ ts, to, subject, text }) => createMessage(ts, to, subject, text),
  );
}
