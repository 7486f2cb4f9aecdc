import type { ActionView } from '../snapshot';
import { createElement, getElement, renderChildren } from './dom';

type RunAction = (name: string, value?: unknown) => void;

function createControl({ name, label, control }: ActionView, runAction: RunAction): HTMLElement {
  if (control === 'button')
    return createElement('button', { onclick: () => runAction(name) }, label);
  if (control === 'switch') {
    const checkbox = createElement('input', { id: name, type: 'checkbox' });
    checkbox.onchange = () => runAction(name, checkbox.checked);
    return createElement('label', {}, checkbox, label);
  }
  const slider = createElement('input', { id: name, type: 'range', min: '1', max: '100' });
  const valueLabel = createElement('span', { className: 'percentage', ariaHidden: 'true' });
  slider.oninput = () => valueLabel.replaceChildren(`${slider.value}%`);
  slider.onchange = () => runAction(name, slider.valueAsNumber);
  return createElement('label', {}, label, slider, valueLabel);
}

function updateControl({ name, value }: ActionView): void {
  if (value === undefined) return;
  const input = getElement(name) as HTMLInputElement;
  if (input.matches(':active')) return;
  if (typeof value === 'boolean') input.checked = value;
  else input.valueAsNumber = value;
  input.dispatchEvent(new Event('input'));
}

export function renderControls(actions: ActionView[], runAction: RunAction): void {
  const panelActions = actions.filter(({ control }) => control !== 'map');
  const groups = [...new Set(panelActions.map(({ group }) => group))];
  renderChildren('controls', groups, () =>
    groups.map((group) => {
      const controls = panelActions
        .filter((action) => action.group === group)
        .map((action) => createControl(action, runAction));
      return createElement(
        'fieldset',
        {},
        createElement('legend', {}, group),
        createElement('div', { className: 'row' }, ...controls),
      );
    }),
  );
  panelActions.forEach(updateControl);
}
