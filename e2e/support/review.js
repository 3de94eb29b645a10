import { findButton, test as baseTest } from './fixtures';

export const test = baseTest.extend({
  /** The Owner's "Supply agreement", which Liam can view and Priya can edit. */
  review: async ({ owner }, provide) => {
    const [liam, priya] = await Promise.all(
      ['Liam Okafor', 'Priya Shah'].map((name) => owner.addMember(name)),
    );
    const html = '<p>Invoices are due <strong>45 days</strong> after delivery.</p>';
    const document = await owner.createDocument('Supply agreement', html);
    const liamGrant = await owner.grantRole(liam, 'view', document);
    await owner.grantRole(priya, 'edit', document);
    await provide({ liam, priya, liamGrant, document, path: `/documents/${document.id}` });
  },
});

export async function sendComment(page, text) {
  await page.getByLabel('Your comment').pressSequentially(text);
  await findButton(page, 'Send').click();
}
