/**
 * Follows the target with its default triggers, or opens the Follow sheet if it is followed.
 * @param {{ type: 'document' | 'folder' | 'member' | 'search', id: string, title: string, documentType?: string, isFollowing: boolean }} target
 */
export async function followOrEditRule() {}

/** @param {{ type: 'document' | 'share' | 'approval' | 'run', id: string, title: string }} target */
export async function openRemindSheet() {}
