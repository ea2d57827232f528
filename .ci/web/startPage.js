/** Its source runs inline in index.html, ahead of the app. `laterScript` is the one behind the tool list. */
module.exports = function startPage(markup, laterScript) {
  addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
  if (location.pathname !== '/') {
    const preload = { rel: 'preload', as: 'script', href: laterScript };
    document.head.append(Object.assign(document.createElement('link'), preload));
    return;
  }

  document.body.insertAdjacentHTML('afterbegin', markup);
  const early = document.getElementById('early-list');
  const [scroller, search, chip] = ['main', 'input', 'header b'].map((part) =>
    early.querySelector(part),
  );
  let tapped;
  let isPressed = false;

  /** Passes on the scroll, the text and the tap, once the app has drawn what each needs. */
  function handOver() {
    const list = document.querySelector('[data-testid=tool-list]');
    if (isPressed || !list || !early.isConnected) return;
    const target =
      tapped &&
      [...document.querySelectorAll('#root :is(button, [role=tab])')].find((each) =>
        isTwin(each, tapped),
      );
    const isLongEnough =
      scroller.scrollTop === 0 || list.scrollHeight >= scroller.scrollTop + list.clientHeight - 2;
    if ((tapped && !target) || !isLongEnough) return;

    observer.disconnect();
    list.scrollTop = scroller.scrollTop;
    const input = list.querySelector('input');
    if (document.activeElement === search) input.focus();
    // React hears only a value that is set the way a keyboard sets it.
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(
      input,
      search.value,
    );
    early.remove();
    target?.click();
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }

  const nameOf = (button) => button.textContent.replace(/^NEC \d+/, 'NEC');
  const isTwin = (a, b) => nameOf(a) === nameOf(b);
  const observer = new MutationObserver(handOver);
  observer.observe(document.getElementById('root'), { childList: true, subtree: true });

  // A press that began here must end here, or its tap would land on neither list.
  early.addEventListener('pointerdown', () => (isPressed = true));
  for (const type of ['mouseup', 'touchend', 'touchcancel'])
    addEventListener(type, () =>
      setTimeout(() => {
        isPressed = false;
        handOver();
      }, 50),
    );
  early.addEventListener('click', ({ target }) => {
    tapped?.classList.remove('tapped');
    tapped = target.closest('button');
    tapped?.classList.add('tapped');
  });

  const [, edition] = /"defaultEdition":"(\d{4})"/.exec(localStorage.getItem('settings')) ?? [];
  if (edition) chip.textContent = `NEC ${edition}`;
};
