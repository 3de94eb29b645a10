const STATUS_INTERVAL_MS = 20_000;
const PROCESSING_INTERVAL_MS = 3_000;
const REQUEST_TIMEOUT_MS = 15_000;
// A page counts as reached once it has stayed on screen this long.
const PROGRESS_DELAY_MS = 600;

const getElement = (id) => document.getElementById(id);
const { token, version, kind } = getElement('viewer').dataset;
const versionNumber = Number(version);
const readButton = getElement('read-button');
const confirmButton = getElement('confirm-button');
const confirmDialog = getElement('confirm-dialog');

/** Resolves to null when the server is unreachable. */
async function sendRequest(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => null);
  if (response?.status === 410 || response?.status === 403) {
    document.body.replaceChildren();
    location.reload();
  }
  return response;
}

async function checkStatus() {
  const response = await sendRequest('GET', `/s/${token}/status`);
  if (!response?.ok) return;
  const { currentVersion, isProcessing } = await response.json();
  if (kind === 'processing' && !isProcessing) location.reload();
  getElement('new-version').hidden = currentVersion === versionNumber;
}

function watchStatus() {
  setInterval(checkStatus, kind === 'processing' ? PROCESSING_INTERVAL_MS : STATUS_INTERVAL_MS);
  // Browsers suspend timers in a background tab.
  document.addEventListener('visibilitychange', () => !document.hidden && checkStatus());
  window.addEventListener('online', checkStatus);
  // Back can restore the page from memory, without asking the server.
  window.addEventListener(
    'pagehide',
    (event) => event.persisted && document.body.replaceChildren(),
  );
  window.addEventListener('pageshow', (event) => event.persisted && location.reload());
}

// aria-disabled, unlike disabled, leaves the keyboard focus on the button.
const isDone = (button) => button.getAttribute('aria-disabled') === 'true';

function showDone(button, label) {
  button.setAttribute('aria-disabled', 'true');
  button.querySelector('span').textContent = label;
}

async function sendMark(type, button, name) {
  button.setAttribute('aria-busy', 'true');
  getElement('mark-error').textContent = '';
  const body = { type, versionNumber, name };
  const response = await sendRequest('POST', `/shares/${token}/events`, body);
  button.removeAttribute('aria-busy');
  if (!response?.ok) {
    const error = getElement('mark-error');
    if (error) error.textContent = 'That wasn’t saved. Check your connection and try again.';
    return;
  }
  showDone(readButton, 'Marked as read');
  if (type === 'confirm') {
    showDone(confirmButton, 'Confirmed');
    getElement('hint').textContent = 'You confirmed this version.';
  }
}

function bindMarks() {
  readButton.addEventListener('click', () => !isDone(readButton) && sendMark('read', readButton));
  confirmButton.addEventListener(
    'click',
    () => !isDone(confirmButton) && confirmDialog.showModal(),
  );
  getElement('cancel-button').addEventListener('click', () => confirmDialog.close());
  confirmDialog.addEventListener('submit', (event) => {
    sendMark('confirm', confirmButton, new FormData(event.target).get('name'));
  });
}

function trackFurthestPage(pages) {
  const visiblePageNumbers = new Set();
  let reportedPageNumber = 0;
  let timerId;

  async function reportProgress() {
    const pageNumber = Math.max(0, ...visiblePageNumbers);
    if (pageNumber <= reportedPageNumber) return;
    const body = { versionNumber, pageNumber };
    const response = await sendRequest('PUT', `/s/${token}/progress`, body);
    if (response?.ok) reportedPageNumber = pageNumber;
  }

  function updateVisiblePages(entries) {
    for (const { target, isIntersecting } of entries) {
      const pageNumber = Number(target.dataset.page);
      if (isIntersecting) visiblePageNumbers.add(pageNumber);
      else visiblePageNumbers.delete(pageNumber);
    }
    clearTimeout(timerId);
    timerId = setTimeout(reportProgress, PROGRESS_DELAY_MS);
  }

  // The margin leaves out a page that only shows behind the footer.
  const observer = new IntersectionObserver(updateVisiblePages, { rootMargin: '0px 0px -20% 0px' });
  pages.forEach((page) => observer.observe(page));
}

function bindPageRetry(page) {
  const image = page.querySelector('img');
  const errorPanel = page.querySelector('.page-error');

  function showRetry() {
    errorPanel.hidden = false;
    checkStatus();
  }

  image.addEventListener('error', showRetry);
  if (image.complete && image.currentSrc && image.naturalWidth === 0) showRetry();
  errorPanel.querySelector('button').addEventListener('click', () => {
    errorPanel.hidden = true;
    image.setAttribute('src', image.src);
  });
}

function bindVideo(video) {
  const showError = () => (getElement('video-error').hidden = false);
  video.addEventListener('error', showError);
  if (video.error) showError();
  // Safari and Firefox ignore controlslist, and full screen would leave the watermark behind.
  video.addEventListener(
    'fullscreenchange',
    () => document.fullscreenElement && document.exitFullscreen(),
  );
  video.addEventListener('webkitbeginfullscreen', () => video.webkitExitFullscreen());
}

const pages = document.querySelectorAll('.page');
watchStatus();
bindMarks();
trackFurthestPage(pages);
pages.forEach(bindPageRetry);
document.querySelectorAll('video').forEach(bindVideo);
