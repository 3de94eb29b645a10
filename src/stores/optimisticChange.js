import { getResourceKey, invalidateResources, updateResourceData, useResources } from './resources';

/** Shows `update(data)` while `save()` runs. If it fails, restores the data and rethrows. */
export async function saveOptimistically(resource, update, save) {
  const previousData = useResources.getState().entries.get(getResourceKey(resource))?.data;
  updateResourceData(resource, update);
  try {
    await save();
  } catch (error) {
    if (previousData) updateResourceData(resource, () => previousData);
    invalidateResources();
    throw error;
  }
}

/** An `update` that merges `changes` into one item of a list. */
export const changeItem = (itemId, changes) => (data) => ({
  ...data,
  items: data.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
});
