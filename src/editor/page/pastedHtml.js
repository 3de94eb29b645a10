// Word writes a list as paragraphs with an `mso-list` style and a literal marker.
const WORD_LIST_STYLE = /mso-list:\s*(l\d+)\s+level(\d+)/i;
const WORD_MARKER_SELECTOR = '[style*="mso-list:Ignore" i], [style*="mso-list: Ignore" i]';
const ORDERED_MARKER = /^\(?(\d+|[a-z]+)[.)]/i;

function convertWordLists(body) {
  // The lists that are open at the previous paragraph, outermost first.
  let openLists = [];
  let openListId = null;
  for (const paragraph of body.querySelectorAll('p[style*="mso-list" i]')) {
    const match = WORD_LIST_STYLE.exec(paragraph.getAttribute('style'));
    if (!match) continue;
    const [, listId, levelText] = match;
    const level = Number(levelText);
    const marker = paragraph.querySelector(WORD_MARKER_SELECTOR);
    marker?.remove();

    const startsNewList = level === 1 && listId !== openListId;
    if (startsNewList || paragraph.previousElementSibling !== openLists[0]) openLists = [];
    openLists = openLists.slice(0, level);
    if (openLists.length < level) {
      const list = createList(marker?.textContent.trim() ?? '');
      if (openLists.length === 0) {
        paragraph.before(list);
        openListId = listId;
      } else {
        openLists.at(-1).lastElementChild.append(list);
      }
      openLists.push(list);
    }
    openLists.at(-1).appendChild(document.createElement('li')).append(paragraph);
  }
}

function createList(markerText) {
  const number = ORDERED_MARKER.exec(markerText)?.[1];
  const list = document.createElement(number ? 'ol' : 'ul');
  if (Number(number) > 1) list.setAttribute('start', number);
  return list;
}

/** Rewrites clipboard HTML into the structure that the schema reads. The schema drops the rest. */
export function cleanPastedHtml(html) {
  // A document from DOMParser runs no script and loads no resource.
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  for (const element of body.querySelectorAll('img, iframe, svg, template, xml')) element.remove();
  // Attributes that the schema would read but the server's sanitizer removes.
  for (const element of body.querySelectorAll('a, code')) {
    for (const name of ['class', 'rel', 'target', 'title']) element.removeAttribute(name);
  }
  convertWordLists(body);
  return body.innerHTML;
}
