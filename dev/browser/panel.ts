import { controls, forEveryControl, happenings, type Control } from '../controls';

const storageKey = (id: string) => `devControl:${id}`;

function fieldFor({ id, label, options, open, get, set, watch }: Control) {
  const choices = options.map(option => new Option(option));
  const field = document.createElement('label');
  const input = document.createElement(open ? 'input' : 'select');
  field.append(label, input);
  if (open) {
    const suggestions = Object.assign(document.createElement('datalist'), { id });
    suggestions.append(...choices);
    input.setAttribute('list', id);
    field.append(suggestions);
  } else {
    input.append(...choices);
  }
  input.value = get();
  input.addEventListener('change', () => set(input.value));
  watch(value => (input.value = value));
  return field;
}

/** Restores the controls after a reload, and shows them to a person or hands them to a journey. */
export function installControls() {
  forEveryControl(({ id, set, watch }) => {
    const saved = sessionStorage.getItem(storageKey(id));
    if (saved !== null) {
      set(saved);
    }
    watch(value => sessionStorage.setItem(storageKey(id), value));
  });
  Object.assign(window, { daywickDev: { controls, happenings } });

  if (!new URLSearchParams(location.search).has('bare')) {
    const panel = Object.assign(document.createElement('details'), {
      id: 'dev-controls',
      open: innerWidth > 900,
    });
    const summary = Object.assign(document.createElement('summary'), {
      textContent: 'Dev controls',
    });
    panel.append(summary);
    forEveryControl(made => panel.append(fieldFor(made)));
    document.body.append(panel);
  }
}
