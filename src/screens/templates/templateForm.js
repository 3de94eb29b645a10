import { randomUUID } from 'expo-crypto';

export const MAX_STEP_COUNT = 100;
export const MAX_NAME_LENGTH = 120;
const COPY_SUFFIX = ' (copy)';

/** `key` identifies the step while it is reordered, and is not sent. */
export function createStep({ title = '', guidance = '', needsAttachment = false } = {}) {
  return { key: randomUUID(), title, guidance, needsAttachment };
}

function getCopyName(name) {
  return [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;
}

export function createForm(template, isCopy) {
  if (!template) return { name: '', steps: [createStep()] };
  return {
    name: isCopy ? getCopyName(template.name) : template.name,
    steps: template.steps.map(createStep),
  };
}

export function moveStep(steps, index, newIndex) {
  const movedSteps = [...steps];
  movedSteps.splice(newIndex, 0, ...movedSteps.splice(index, 1));
  return movedSteps;
}

/** The error of each invalid field, by "name" or a step's key, in screen order. */
export function validateForm({ name, steps }) {
  const errors = new Map();
  if (!name.trim()) errors.set('name', 'Give the template a name.');
  for (const step of steps) {
    if (!step.title.trim()) errors.set(step.key, 'Give this step a title.');
  }
  return errors;
}

export function buildRequestBody({ name, steps }) {
  return { name, steps: steps.map(({ key, ...step }) => step) };
}
