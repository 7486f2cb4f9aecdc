import type { ActionView, CollarView, ConsoleSnapshot } from '../snapshot';
import { renderCollarPanel } from './collarPanel';
import { renderControls } from './controls';
import { createElement, getElement, renderChildren } from './dom';
import { createFarmMap } from './farmMap';
import { renderLists } from './lists';

const POLL_INTERVAL_MS = 500;

let selectedCollar: CollarView | undefined;
let knownCollarIds = new Set<string>();
let shownFencesKey = '';
/** Rises with each user input. A snapshot requested before an input would undo it on screen. */
let inputRevision = 0;

const farmMap = createFarmMap((position) => {
  const action = getMapAction();
  if (action) void runAction(action.name, position);
});

function getMapAction(): ActionView | undefined {
  return selectedCollar?.actions.find(({ control }) => control === 'map');
}

async function sendRequest(path: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(path, options);
  if (!response.ok) throw new Error((await response.json()).message);
  return response;
}

async function runAction(name: string, value?: unknown): Promise<void> {
  inputRevision += 1;
  getElement('action-error').textContent = await sendRequest(
    `/collars/${selectedCollar?.id}/actions/${name}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ value }),
    },
  ).then(
    () => '',
    ({ message }: Error) => `That action failed: ${message}`,
  );
}

function createDogButton(collar: CollarView): HTMLElement {
  function selectCollar(): void {
    selectedCollar = collar;
    inputRevision += 1;
    void refreshPage();
  }
  const ariaPressed = String(collar === selectedCollar);
  return createElement('button', { ariaPressed, onclick: selectCollar }, collar.dogName);
}

async function refreshFences(collar: CollarView | undefined): Promise<void> {
  const key = `${collar?.id}:${collar?.configVersion}`;
  if (key === shownFencesKey) return;
  const response = collar && (await sendRequest(`/collars/${collar.id}/fences`));
  farmMap.showFences(response ? await response.json() : []);
  if (collar) farmMap.panToPosition(collar.motion.position);
  shownFencesKey = key;
}

async function renderSnapshot(): Promise<void> {
  const requestRevision = inputRevision;
  const snapshot: ConsoleSnapshot = await (await sendRequest('/state')).json();
  if (requestRevision !== inputRevision) return;

  const { collars } = snapshot;
  // Selects a newly paired dog, so that the controls do not act on another household's.
  selectedCollar =
    collars.findLast(({ id }) => !knownCollarIds.has(id)) ??
    collars.find(({ id }) => id === selectedCollar?.id) ??
    collars.at(0);
  knownCollarIds = new Set(collars.map(({ id }) => id));
  const dogKeys = collars.map(({ id, dogName }) => [id, dogName]);
  renderChildren('dogs', [selectedCollar?.id, dogKeys], () => collars.map(createDogButton));
  getElement('map-hint').textContent = getMapAction()?.label ?? '';
  farmMap.showDogs(collars, selectedCollar);
  renderCollarPanel(selectedCollar);
  renderControls(selectedCollar?.actions ?? [], runAction);
  renderLists(snapshot);
  await refreshFences(selectedCollar);
}

async function refreshPage(): Promise<void> {
  getElement('connection-error').textContent = await renderSnapshot().then(
    () => '',
    ({ message }: Error) => `Cannot load the collars (${message}). Is npm run dev running?`,
  );
}

async function pollState(): Promise<void> {
  await refreshPage();
  setTimeout(pollState, POLL_INTERVAL_MS);
}

await pollState();
