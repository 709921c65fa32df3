const REFRESH_INTERVAL_MS = 500;
const UNREACHABLE_MESSAGE = 'The simulator is not running.';

const getElement = id => document.getElementById(id);
const setText = (id, text) => (getElement(id).textContent = text);

const createStatusField = name => ({
  getValue: view => view.status[name],
  createAction: value => ['status', { [name]: value }],
});
const createTankField = tank => ({
  getValue: view => view.status.tankLevels[tank],
  createAction: level => ['status', { tankLevels: { [tank]: level } }],
});
const createBehaviorField = (name, parseValue = String) => ({
  getValue: view => view.behavior[name],
  createAction: value => ['behavior', { [name]: parseValue(value) }],
});

/** By the `name` of the input. A field whose value is null is disabled. */
const FIELDS = {
  state: createStatusField('state'),
  doorClosed: createStatusField('doorClosed'),
  remoteEnabled: createStatusField('remoteEnabled'),
  errorCode: {
    getValue: view => view.status.errorCode ?? '',
    createAction: errorCode => ['status', { state: 'error', errorCode }],
  },
  detergent: createTankField('detergent'),
  softener: createTankField('softener'),
  hasPower: {
    getValue: view => view.hasPower,
    createAction: hasPower => ['power', { hasPower }],
  },
  isAvailable: {
    getValue: view => view.isNetworkAvailable,
    createAction: isAvailable => ['network', { isAvailable }],
  },
  speed: createBehaviorField('speed', Number),
  loadFactor: createBehaviorField('loadFactor', Number),
  commandMode: createBehaviorField('commandMode'),
  downloadMode: createBehaviorField('downloadMode'),
};

let selectedSerialNumber;
let renderedJson;

async function fetchJson(path, options) {
  const response = await fetch(path, options);
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

function getValueProperty(input) {
  return input.type === 'checkbox' ? 'checked' : 'value';
}

function formatConnection(view) {
  if (view.isInSetupMode) return 'set-up mode';
  if (view.connectionState !== 'connected') return 'offline';
  return view.registrationId ? 'registered' : 'not registered';
}

function formatCountdown({ errorCode, remainingMin, reservedFinishAt }) {
  if (errorCode) return errorCode;
  if (remainingMin !== null) return `${remainingMin} min`;
  if (!reservedFinishAt) return '--';
  return new Date(reservedFinishAt).toLocaleTimeString([], {
    timeStyle: 'short',
  });
}

function renderAppliance(view) {
  const { status, model } = view;
  const state = view.hasPower ? status.state : 'unplugged';
  const { download } = status;
  const details = [
    status.courseId,
    status.phase,
    download &&
      `${download.courseId} ${download.state} ${download.progressPercent}%`,
  ];
  Object.assign(getElement('washer').dataset, {
    state,
    door: status.doorClosed ? 'closed' : 'open',
  });
  setText('state', `${state} · ${formatConnection(view)}`);
  setText('countdown', formatCountdown(status));
  setText('detail', details.filter(Boolean).join(' · '));
  setText('identity', `${model.name} · ${view.serialNumber}`);
  for (const input of document.querySelectorAll('main [name]')) {
    const value = FIELDS[input.name].getValue(view);
    input[getValueProperty(input)] = value;
    input.disabled = value === null;
  }
}

async function refreshPanel() {
  const views = await fetchJson('/appliances');
  // Rendering unchanged data would reset a menu that is open.
  const json = JSON.stringify(views);
  if (json === renderedJson) return;
  renderedJson = json;
  for (const view of views) {
    const isSelected = view.serialNumber === selectedSerialNumber;
    const button = getElement(view.serialNumber);
    button.dataset.summary = formatConnection(view);
    button.ariaCurrent = String(isSelected);
    if (isSelected) renderAppliance(view);
  }
}

async function runAction(name, body) {
  await fetchJson(`/appliances/${selectedSerialNumber}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).then(
    () => setText('error', ''),
    error => setText('error', error.message),
  );
  renderedJson = undefined;
}

async function selectAppliance(serialNumber) {
  const courses = await fetchJson(`/appliances/${serialNumber}/courses`);
  getElement('course').replaceChildren(
    ...courses.map(({ id, name }) => new Option(name, id)),
  );
  selectedSerialNumber = serialNumber;
  renderedJson = undefined;
  await refreshPanel();
}

function createApplianceButton({ serialNumber, model }) {
  return Object.assign(document.createElement('button'), {
    id: serialNumber,
    textContent: model.modelCode,
    onclick: () => selectAppliance(serialNumber),
  });
}

for (const input of document.querySelectorAll('main [name]')) {
  input.onchange = () =>
    runAction(
      ...FIELDS[input.name].createAction(input[getValueProperty(input)]),
    );
}
for (const button of document.querySelectorAll('[data-button]')) {
  button.onclick = () => runAction('button', { button: button.dataset.button });
}
getElement('start').onclick = () =>
  runAction('start', { courseId: getElement('course').value });

const [wifi, views] = await Promise.all([
  fetchJson('/wifi'),
  fetchJson('/appliances'),
]);
setText('ssid', wifi.ssid);
setText('password', wifi.password);
getElement('appliances').append(...views.map(createApplianceButton));
await selectAppliance(
  (views.find(view => view.registrationId) ?? views[0]).serialNumber,
);

setInterval(() => {
  refreshPanel().then(
    () =>
      getElement('error').textContent === UNREACHABLE_MESSAGE &&
      setText('error', ''),
    () => setText('error', UNREACHABLE_MESSAGE),
  );
}, REFRESH_INTERVAL_MS);
