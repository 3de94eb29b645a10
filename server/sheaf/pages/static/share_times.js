const FORMATS = {
  day: { day: 'numeric', month: 'short' },
  minute: { dateStyle: 'medium', timeStyle: 'short' },
};

for (const element of document.querySelectorAll('time')) {
  const time = new Date(element.dateTime);
  const isToday = time.toDateString() === new Date().toDateString();
  const isThisYear = time.getFullYear() === new Date().getFullYear();
  const precision = isToday || !isThisYear ? 'minute' : element.dataset.precision;
  element.textContent = time.toLocaleString('en-GB', FORMATS[precision]);
}
