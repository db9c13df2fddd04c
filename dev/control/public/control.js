const REFRESH_INTERVAL_MS = 2000;
const MAX_ROW_COUNT = 30;
const EMAIL_TITLES = {
  PASSWORD_RESET: 'Reset your password',
  VERIFY_EMAIL: 'Verify your address',
  VERIFY_AND_CHANGE_EMAIL: 'Confirm your new address',
  RECOVER_EMAIL: 'Undo the address change',
};

const getElement = (id) => document.getElementById(id);
const fetchJson = async (path) => (await fetch(path)).json();
const actionsForm = getElement('actions');
const fakeStateForm = getElement('fake-state');
const renderedJsonByElementId = new Map();

function postJson(path, body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(path, { method: 'POST', headers, body: JSON.stringify(body) });
}

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createRow(title, detail, accessory) {
  const text = createElement(
    'div',
    {},
    createElement('b', {}, title),
    createElement('small', {}, detail),
  );
  return createElement('li', {}, text, accessory);
}

// Unchanged lists are left alone, which keeps their selection, focus and scroll position.
function renderList(elementId, items, createItemElement) {
  const json = JSON.stringify(items);
  if (renderedJsonByElementId.get(elementId) === json) return;
  renderedJsonByElementId.set(elementId, json);
  getElement(elementId).replaceChildren(...items.map(createItemElement));
}

function createLoginRow({ email, description }) {
  const onclick = () => (actionsForm.elements.email.value = email);
  return createRow(email, description, createElement('button', { onclick }, 'Select'));
}

// The emulator has no reset form; its link takes the new password as a parameter.
function openEmailLink({ requestType, oobLink }) {
  const url = new URL(oobLink);
  url.hostname = location.hostname;
  if (requestType === 'PASSWORD_RESET') {
    const newPassword = prompt('New password (at least 8 characters)');
    if (!newPassword) return;
    url.searchParams.set('newPassword', newPassword);
  }
  window.open(url);
}

function createEmailRow(link) {
  const button = createElement('button', { onclick: () => openEmailLink(link) }, 'Open link');
  return createRow(EMAIL_TITLES[link.requestType], link.newEmail ?? link.email, button);
}

function createPushRow({ payload, email, sentAt }) {
  const time = createElement('small', {}, new Date(sentAt).toLocaleTimeString());
  return createRow(payload.title, `${email} · ${payload.body}`, time);
}

async function refreshPage() {
  const [{ previewPort, logins, emailsByUserId, emailLinks }, pushes, fakeState] =
    await Promise.all(['/control/overview', '/pushes', '/state'].map(fetchJson));
  const recentPushes = pushes
    .slice(-MAX_ROW_COUNT)
    .reverse()
    .map((push) => ({ ...push, email: emailsByUserId[push.userId] ?? 'Deleted member' }));

  getElement('preview-link').href = `//${location.hostname}:${previewPort}`;
  renderList('password', [logins[0].password], (password) => password);
  renderList('logins', logins, createLoginRow);
  renderList('emails', Object.values(emailsByUserId), (value) =>
    createElement('option', { value }),
  );
  renderList('email-links', emailLinks.slice(-MAX_ROW_COUNT).reverse(), createEmailRow);
  renderList('pushes', recentPushes, createPushRow);
  for (const field of fakeStateForm.elements) {
    field[field.type === 'checkbox' ? 'checked' : 'value'] = fakeState[field.name];
  }
}

fakeStateForm.addEventListener('change', ({ target: { name, type, checked, value } }) => {
  postJson('/state', { changes: { [name]: type === 'checkbox' ? checked : value } });
});

actionsForm.addEventListener('submit', async (event) => {
  event.preventDefault();
  const output = getElement('action-result');
  output.value = 'Working…';
  const input = Object.fromEntries(new FormData(actionsForm));
  output.value = await (await postJson(`/control/actions/${event.submitter.value}`, input)).text();
  await refreshPage();
});

refreshPage();
setInterval(refreshPage, REFRESH_INTERVAL_MS);
