/** Shows the page again in an iframe, so that window dimensions and modals are a phone's. */
export function renderPhoneFrame(controlPageUrl) {
  const root = document.getElementById('root');
  root.className = 'desktop';
  root.append(
    Object.assign(document.createElement('iframe'), { src: location.href, title: 'Hidamari' }),
    Object.assign(document.createElement('a'), {
      href: controlPageUrl,
      target: '_blank',
      textContent: 'Test logins and control page',
    }),
  );
}
