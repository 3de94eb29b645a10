import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { createTemplate, updateTemplate } from '../../api/templates';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StepEditor } from '../../components/templates/StepEditor';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { playErrorHaptic, playSuccessHaptic } from '../../components/ui/haptics';
import { Notice } from '../../components/ui/Notice';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextField } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { useActiveCardScroll } from '../../hooks/useActiveCardScroll';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { goBack } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbar';
import {
  buildRequestBody,
  createForm,
  createStep,
  MAX_NAME_LENGTH,
  MAX_STEP_COUNT,
  moveStep,
  validateForm,
} from './templateForm';

function useTemplateSender(editedId) {
  const [newId] = useState(randomUUID);
  const attemptCountRef = useRef(0);
  return async function sendTemplate(body) {
    attemptCountRef.current += 1;
    if (!editedId) await createTemplate({ id: newId, ...body });
    // A repeated create returns what the first one stored, without the changes made since.
    if (editedId || attemptCountRef.current > 1) await updateTemplate(editedId ?? newId, body);
  };
}

export function TemplateBuilder({ header, source, editedId }) {
  // The form follows `source` until the first change, so a cached copy never hides a newer one.
  const [changedForm, setChangedForm] = useState(null);
  const [saved, setSaved] = useState(() => ({ source, form: createForm(source, !editedId) }));
  if (!changedForm && source?.updatedAt !== saved.source?.updatedAt) {
    setSaved({ source, form: createForm(source, !editedId) });
  }
  const form = changedForm ?? saved.form;

  const sendTemplate = useTemplateSender(editedId);
  const [addedStepKey, setAddedStepKey] = useState(null);
  const [reportedErrors, setReportedErrors] = useState(new Map());
  const allowLeaving = useUnsavedGuard(changedForm !== null);
  const { scrollViewProps, getCardProps, scrollToCard } = useActiveCardScroll();
  const nameCardProps = getCardProps('name');
  const errors = validateForm(form);
  const getShownError = (key) => reportedErrors.has(key) && errors.get(key);

  function updateSteps(update) {
    setChangedForm((current) => ({ ...(current ?? form), steps: update((current ?? form).steps) }));
  }

  function changeStep(key, changes) {
    updateSteps((steps) =>
      steps.map((step) => (step.key === key ? { ...step, ...changes } : step)),
    );
  }

  function addStep() {
    const step = createStep();
    setAddedStepKey(step.key);
    updateSteps((steps) => [...steps, step]);
  }

  function removeStep(step, index) {
    updateSteps((steps) => steps.filter(({ key }) => key !== step.key));
    showSnackbar(`Step ${index + 1} removed`, {
      label: 'Undo',
      onPress: () => updateSteps((steps) => moveStep([step, ...steps], 0, index)),
    });
  }

  const [saveTemplate, isSaving] = useAction(async () => {
    setReportedErrors(errors);
    if (errors.size > 0) {
      playErrorHaptic();
      scrollToCard([...errors.keys()][0]);
      return;
    }
    await sendTemplate(buildRequestBody(form));
    playSuccessHaptic();
    allowLeaving();
    goBack();
    showSnackbar('Template saved');
  });

  function renderStep(step, index) {
    const moveTo = (newIndex) => () => updateSteps((steps) => moveStep(steps, index, newIndex));
    return (
      <StepEditor
        autoFocus={step.key === addedStepKey}
        error={getShownError(step.key)}
        key={step.key}
        onChange={(changes) => changeStep(step.key, changes)}
        onMoveDown={index < form.steps.length - 1 ? moveTo(index + 1) : undefined}
        onMoveUp={index > 0 ? moveTo(index - 1) : undefined}
        onRemove={form.steps.length > 1 ? () => removeStep(step, index) : undefined}
        order={index + 1}
        step={step}
        {...getCardProps(step.key, { isRevealed: step.key === addedStepKey })}
      />
    );
  }

  const footer = (
    <Footer>
      <Button isBusy={isSaving} label="Save template" onPress={saveTemplate} />
    </Footer>
  );
  return (
    <Screen footer={footer} header={header}>
      <ScreenScrollView {...scrollViewProps}>
        {editedId ? (
          <Notice icon="information-outline">
            Changes apply to new runs. Runs already started keep their steps.
          </Notice>
        ) : null}
        <Card onLayout={nameCardProps.onLayout}>
          <TextField
            error={getShownError('name')}
            label="Template name"
            maxLength={MAX_NAME_LENGTH}
            onChangeText={(name) => setChangedForm({ ...form, name })}
            onFocus={nameCardProps.onFocus}
            placeholder="For example, Supplier onboarding"
            value={form.name}
          />
        </Card>
        <SectionHeader title="Steps" />
        {form.steps.map(renderStep)}
        {form.steps.length < MAX_STEP_COUNT ? (
          <Button icon="plus" label="Add step" onPress={addStep} variant="soft" />
        ) : (
          <Notice tone="neutral">A template can have up to {MAX_STEP_COUNT} steps.</Notice>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
